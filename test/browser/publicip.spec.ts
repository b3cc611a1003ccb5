import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, test } from './harness';

/** Answers as the backend does from beyond a NAT, which loopback does not have. */
const echoServer = createServer((_request, response) => response.end('203.0.113.7'));

test.beforeAll(() => once(echoServer.listen(0, '127.0.0.1'), 'listening'));
test.afterAll(() => echoServer.close());

test('Public IP shows the address, NAT and the family that it could not check', async ({ app }) => {
  const { port } = echoServer.address() as AddressInfo;
  await app.launch({ path: '/tool/publicip', apiUrl: `http://127.0.0.1:${port}` });

  await app.pressRun();
  await app.waitForStatus('Finished');

  await expect(app.summary).toHaveText('Your public address is 203.0.113.7, behind NAT');
  await expect(app.getText('Could not be checked')).toBeVisible();
  await app.reviewScreen('publicip');
});
