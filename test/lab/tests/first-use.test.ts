import { expect, test } from 'vitest';
import { createTypeScriptCommand, DEVICES, withLab } from '..';

const TIMEOUT_MS = 420_000;

test(
  'under `npm run dev`, a new user scans, pings a device and finds both runs in History',
  { timeout: TIMEOUT_MS },
  () =>
    withLab({ parts: ['devices'] }, async (lab) => {
      await lab
        .spawn('phone', ['npm', 'run', '-s', 'dev'])
        .waitForOutput(/The app is at http:\/\/localhost:8081/);

      const { stdout, stderr } = await lab.exec(
        'phone',
        createTypeScriptCommand('test/lab/journeys/first-use.ts', ['http://localhost:8081']),
      );

      expect(stderr).toBe('');
      expect(JSON.parse(stdout)).toEqual([
        expect.stringMatching(/^192\.168\.1\.20\sPing.*Stopped$/s),
        // The router and the phone are listed too.
        expect.stringMatching(
          new RegExp(`^192\\.168\\.1\\.0/24\\sLAN scan.*${DEVICES.length + 2} devices`, 's'),
        ),
      ]);
    }),
);
