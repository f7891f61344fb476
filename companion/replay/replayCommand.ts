import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { INTERRUPT_SIGNALS } from '../terminalTask';
import { openFootage } from '../video/footage';
import { createProject } from './project';
import { createApplication } from './server';

/** Serves until it is interrupted, and then ends every ffmpeg process and removes a partial export. */
export async function runReplayCommand(
  telemetryPath: string | undefined,
  videoPaths: string[],
  port: number,
): Promise<void> {
  const project = createProject();
  const token = randomBytes(16).toString('hex');
  const server = createServer(await createApplication(project, token));
  try {
    if (telemetryPath !== undefined) await project.sources[0].openTelemetry(telemetryPath);
    if (videoPaths.length > 0) project.sources[0].setFootage(await openFootage(videoPaths));
    await once(server.listen(port, '127.0.0.1'), 'listening');
    console.log(
      `Open this address in your browser: http://127.0.0.1:${(server.address() as AddressInfo).port}/${token}/`,
    );
    await new Promise((resolve) => INTERRUPT_SIGNALS.forEach((name) => process.on(name, resolve)));
  } finally {
    project.cancelJobs();
    server.close().closeAllConnections();
  }
}
