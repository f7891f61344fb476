import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { runInTemporaryDirectory } from '../../../bench/harness/temporaryDirectory';
import { simulateRide } from '../../../dev/simulate/simulateRide';
import { getShortRide, parseSrt } from '../../support/testApp';

async function simulateWithServer(handleSocket) {
  const server = createServer((socket) => handleSocket(socket.on('error', () => {}))).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const obd = new URL(`tcp://127.0.0.1:${server.address().port}`);
  return runInTemporaryDirectory(async (directory) => {
    const output = path.join(directory, 'ride.SRT');
    await simulateRide({ ride: getShortRide().ride, output, durationS: 0.5, obd });
    return parseSrt(readFileSync(output));
  });
}

test("--obd records the TCP adapter's channels instead of the ride's", async () => {
  const { channels } = await simulateWithServer((socket) =>
    socket.setEncoding('latin1').on('data', (command) => {
      const dataReply = command === '010C\r' ? '41 0C 1A F8' : 'NO DATA';
      socket.write(`${command.startsWith('AT') ? 'OK' : dataReply}${command === 'ATZ\r' ? '\rELM327 v1.5' : ''}\r\r>`);
    }),
  );
  expect([...channels.rpm]).toEqual(Array(5).fill(1726));
  expect(channels.throttlePct).toBeUndefined();
});

test('--obd fails with the address and the cause when the server is not an adapter', async () => {
  await expect(simulateWithServer((socket) => socket.resume().end())).rejects.toThrow(
    /^tcp:\/\/127\.0\.0\.1:\d+: the adapter closed the connection$/,
  );
});
