import type { Locator } from '@playwright/test';

import { test as base } from './fixtures';

/** Sizes in points, with the insets of the status bar and the home indicator. */
const DEVICES = {
  smallPhone: { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  largePhone: { size: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  desktop: { size: { width: 1280, height: 800 }, insets: { top: 0, bottom: 0 } },
};
const RESIZE_DELAY_MILLISECONDS = 200;
const RENDER_DELAY_MILLISECONDS = 100;

interface ScreenshotFixtures {
  /** The test continues on the last of these. */
  deviceNames: (keyof typeof DEVICES)[];
  /**
   * Saves the current screen to screenshots/, on each device and in both colour schemes.
   * `anchor` is scrolled to the middle of the screen first.
   */
  captureScreen: (name: string, anchor?: Locator) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  deviceNames: [['smallPhone', 'phone'], { option: true }],
  captureScreen: async ({ page, locale, deviceNames }, provide) => {
    const devTools = await page.context().newCDPSession(page);
    await provide(async (name, anchor) => {
      for (const deviceName of deviceNames) {
        const { size, insets } = DEVICES[deviceName];
        await page.setViewportSize(size);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.waitForTimeout(RESIZE_DELAY_MILLISECONDS);
        await anchor?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(RENDER_DELAY_MILLISECONDS);
          await page.screenshot({
            path: `screenshots/${locale?.slice(0, 2)}-${size.width}-${colorScheme}/${name}.png`,
          });
        }
      }
    });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
