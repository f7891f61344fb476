import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { INTERRUPT_SIGNALS } from '../terminalTask';
import { createProject } from './project';
import { createApplication } from './server';

/** Serves until it is interrupted, and then ends every ffmpeg process and removes a partial export. */
export async function runReplayCommand(
  telemetryPath: string | undefined,
  videoPaths: string[],
  port: number,
): Promise<void> {
  const project = createProject();
  const server = createServer(await createApplication(project));
  try {
    if (telemetryPath !== undefined) await project.openTelemetry(telemetryPath);
    await project.openVideos(videoPaths);
    await once(server.listen(port, '127.0.0.1'), 'listening');
    console.log(`Open this address in your browser: http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
    await new Promise((resolve) => INTERRUPT_SIGNALS.forEach((name) => process.on(name, resolve)));
  } finally {
    project.cancelAlignment();
    project.cancelExport();
    server.close().closeAllConnections();
  }
}
