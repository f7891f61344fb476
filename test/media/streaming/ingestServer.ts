import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { execa } from 'execa';
import { onTestFinished, vi } from 'vitest';

export const STREAM_KEY = 'valid-key-1234';

/** Where Debian's libnginx-mod-rtmp installs the module. */
const RTMP_MODULE_PATH = process.env.NGINX_RTMP_MODULE ?? '/usr/lib/nginx/modules/ngx_rtmp_module.so';

async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

async function findFreePort() {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

/** nginx-rtmp on loopback. It accepts only STREAM_KEY, and records the latest connection to `recordingPath`. */
export async function startIngestServer() {
  const directory = mkdtempSync(path.join(tmpdir(), 'trackside-ingest-'));
  const keyServer = createServer(async (request, response) => {
    const streamName = new URLSearchParams(await text(request)).get('name');
    response.writeHead(streamName === STREAM_KEY ? 200 : 403).end();
  });
  const keyServerPort = await listenOnLoopback(keyServer);
  const port = await findFreePort();
  writeFileSync(
    path.join(directory, 'nginx.conf'),
    `load_module ${RTMP_MODULE_PATH};
    daemon off; master_process off; pid nginx.pid; events {}
    rtmp {
      access_log off;
      server {
        listen 127.0.0.1:${port};
        application live {
          live on; record all; record_path ${directory};
          on_publish http://127.0.0.1:${keyServerPort}/;
        }
      }
    }`,
  );
  let nginx;

  async function startNginx() {
    nginx = execa('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr']);
    const isListening = vi.waitFor(
      async () => {
        const socket = connect(port, '127.0.0.1');
        await once(socket, 'connect');
        socket.destroy();
      },
      { timeout: 10_000 },
    );
    await Promise.race([nginx, isListening]);
  }

  async function killNginx() {
    nginx.kill('SIGKILL');
    await Promise.allSettled([nginx]);
  }

  onTestFinished(async () => {
    await killNginx();
    keyServer.close();
    rmSync(directory, { recursive: true });
  });
  await startNginx();
  const recordingPath = path.join(directory, `${STREAM_KEY}.flv`);
  return { directory, ingestUrl: `rtmp://127.0.0.1:${port}/live`, recordingPath, startNginx, killNginx };
}
