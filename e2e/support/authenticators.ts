import { execFileSync } from 'node:child_process';

import type { CDPSession, Page } from '@playwright/test';

export async function addVirtualAuthenticator(
  page: Page,
): Promise<{ devTools: CDPSession; authenticatorId: string }> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return { devTools, authenticatorId };
}

export function generateOneTimeCode(totpSecret: string): string {
  const script = 'import pyotp, sys; print(pyotp.TOTP(sys.argv[1]).now())';
  return execFileSync('server/.venv/bin/python', ['-c', script, totpSecret], {
    encoding: 'utf8',
  }).trim();
}
