import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { Router, type RequestHandler, type Response } from 'express';
import { z } from 'zod';

import { runFfmpeg } from '../video/ffmpeg';
import { buildFootageInput, type Footage } from '../video/footage';
import { limitSize } from '../video/frameSize';
import type { Project } from './project';

const timeQuerySchema = z.object({ timeMs: z.coerce.number() });

interface Conversion {
  type: string;
  maxLongSidePx: number;
  args: string[];
}

const THUMBNAIL: Conversion = {
  type: 'jpeg',
  maxLongSidePx: 480,
  args: ['-frames:v', '1', '-q:v', '4', '-f', 'mjpeg'],
};

/** WebM plays even in a browser that was built without H.264. */
const PREVIEW: Conversion = {
  type: 'webm',
  maxLongSidePx: 960,
  args: [
    ...['-pix_fmt', 'yuv420p', '-colorspace', 'smpte170m'],
    ...['-c:v', 'libvpx', '-deadline', 'realtime', '-cpu-used', '12', '-b:v', '5M'],
    ...['-map', '0:a:0?', '-c:a', 'libopus', '-ac', '2', '-cluster_time_limit', '200', '-f', 'webm'],
  ],
};

function findFootage({ store }: Project, id: unknown): Footage {
  const footage = store.getState().sources.find((source) => source.footage?.id === id)?.footage;
  if (!footage) throw new Error('this footage has been closed');
  return footage;
}

/** Converts from the query's time. ffmpeg waits while the browser does not read, and ends when it disconnects. */
function createConversionHandler(project: Project, conversion: Conversion): RequestHandler {
  return async ({ params, query }, response) => {
    const footage = findFootage(project, params.id);
    const range = { startMs: timeQuerySchema.parse(query).timeMs, durationMs: Infinity };
    const { width, height } = limitSize(footage.size, conversion.maxLongSidePx);
    // VP8 and JPEG are both BT.601.
    const scaleArgs = ['-map', '0:V:0', '-vf', `scale=${width}:${height}:out_color_matrix=bt601,setsar=1`];
    const args = [...buildFootageInput(footage, range).args, ...scaleArgs, ...conversion.args, 'pipe:1'];
    const controller = new AbortController();
    response.type(conversion.type).on('close', () => controller.abort());
    await runFfmpeg(args, controller, ({ stdout }) => pipeline(stdout, response));
  };
}

function sendChosenFile(response: Response, filePath: string | undefined): void {
  if (filePath === undefined) response.sendStatus(404);
  else response.sendFile(path.resolve(filePath), { dotfiles: 'allow' });
}

/** No route takes a path: each serves the chosen footage or the finished export. */
export function createMediaRouter(project: Project): Router {
  return Router()
    .get('/:id/chapters/:index', ({ params }, response) =>
      sendChosenFile(response, findFootage(project, params.id).chapters[Number(params.index)]?.filePath),
    )
    .get('/:id/thumbnail', createConversionHandler(project, THUMBNAIL))
    .get('/:id/preview', createConversionHandler(project, PREVIEW))
    .get('/export', (_request, response) => {
      const { exportJob } = project.store.getState();
      sendChosenFile(response, exportJob?.status === 'done' ? exportJob.result.outputPaths[0] : undefined);
    });
}
