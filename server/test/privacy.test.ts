import { expect, it } from 'vitest';
import { ECHO_PATH } from '../../src/wire/echo';
import { startTestBackend } from './backend';
import { createForwardingHeaders, getDownloadStatus, uploadBytes } from './requests';

const CALLER_IPS = ['203.0.113.7', '2001:db8:aaaa:bbbb::7'];
const CALLER_PATTERN = /203\.0\.113|2001:db8|remoteAddress/;

it("keeps no caller's address in logs or tables", async () => {
  const { url, logLines, dumpTables } = await startTestBackend({
    environment: { TRUSTED_PROXIES: '127.0.0.1', SPEED_MEGABYTES_PER_HOUR: '1' },
  });

  for (const ip of CALLER_IPS) {
    for (const path of [ECHO_PATH, '/health/database', '/missing', '/%zz']) {
      await (await fetch(url + path, { headers: createForwardingHeaders(ip) })).text();
    }
    await uploadBytes(url, 1000, ip);
    for (const byteCount of [900_000, 900_000, 'invalid'])
      await getDownloadStatus(url, byteCount, ip);
  }

  const tables = await dumpTables();
  expect(tables).toContain('caller_hash');
  expect(tables).not.toMatch(CALLER_PATTERN);
  expect(logLines.join('')).not.toMatch(CALLER_PATTERN);
});

it("logs a failed query without the caller's address or the query's parameters", async () => {
  const { url, logLines, database } = await startTestBackend({
    environment: { TRUSTED_PROXIES: '127.0.0.1' },
  });
  await database.query('DROP TABLE budget_usage');

  expect(await getDownloadStatus(url, 1, CALLER_IPS[0])).toBe(500);
  expect(logLines.join('')).toContain('does not exist');
  expect(logLines.join('')).not.toMatch(CALLER_PATTERN);
  expect(logLines.join('')).not.toContain('params');
});
