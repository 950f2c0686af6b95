import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumOptions(): LaunchOptions {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = COMMAND_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-gpu'] };
}
