import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function getLaunchOptions(): LaunchOptions {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = [
    ...PROGRAM_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))),
    ...MACOS_PATHS,
  ];
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
  if (!executablePath) {
    console.error('Chromium is missing: install it, or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      // Autofill and sign-in look up Google's hosts even with background networking off.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
