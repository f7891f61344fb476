import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { execa } from 'execa';
import express from 'express';

/** Builds the dev host and serves it on a free port, unless DEV_HOST_URL names one that is running. */
export default async function serveDevHost() {
  if (process.env.DEV_HOST_URL !== undefined) return undefined;
  await execa('npm', ['run', 'dev', '--', '--export']);
  const root = path.resolve('dev/dist');
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.DEV_HOST_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
