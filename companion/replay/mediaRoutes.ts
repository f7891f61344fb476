import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { Router, type Response } from 'express';
import { z } from 'zod';

import { runFfmpeg } from '../video/ffmpeg';
import { buildFootageInput, type Footage } from '../video/footage';
import type { Project } from './project';

const timeQuerySchema = z.object({ timeMs: z.coerce.number() });

/** VP8 and JPEG are both BT.601. */
function buildScaleArgs(maxSidePx: number): string[] {
  const fit = 'force_original_aspect_ratio=decrease:force_divisible_by=2';
  return ['-map', '0:V:0', '-vf', `scale='min(iw,${maxSidePx})':'min(ih,${maxSidePx})':${fit}:out_color_matrix=bt601`];
}

const THUMBNAIL_ARGS = [...buildScaleArgs(480), '-frames:v', '1', '-q:v', '4', '-f', 'mjpeg'];
/** WebM plays even in a browser that was built without H.264. */
const PREVIEW_ARGS = [
  ...[...buildScaleArgs(960), '-pix_fmt', 'yuv420p', '-colorspace', 'smpte170m'],
  ...['-c:v', 'libvpx', '-deadline', 'realtime', '-cpu-used', '12', '-b:v', '5M'],
  ...['-map', '0:a:0?', '-c:a', 'libopus', '-ac', '2', '-cluster_time_limit', '200', '-f', 'webm'],
];

/** ffmpeg waits while the browser does not read, and ends when the browser disconnects. */
async function sendConverted(
  response: Response,
  footage: Footage,
  startMs: number,
  outputArgs: string[],
): Promise<void> {
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  const { args } = buildFootageInput(footage, { startMs, durationMs: Infinity });
  try {
    await runFfmpeg([...args, ...outputArgs, 'pipe:1'], controller, ({ stdout }) => pipeline(stdout, response));
  } catch (error) {
    if (!controller.signal.aborted) throw error;
  }
}

function sendChosenFile(response: Response, filePath: string | undefined): void {
  if (filePath === undefined) response.sendStatus(404);
  else response.sendFile(path.resolve(filePath), { dotfiles: 'allow' });
}

/** No route takes a path: each serves the chosen footage or the finished export. */
export function createMediaRouter({ getFootage, store }: Project): Router {
  return Router()
    .get('/chapters/:index', ({ params }, response) =>
      sendChosenFile(response, getFootage().chapters[Number(params.index)]?.filePath),
    )
    .get('/export', (_request, response) => {
      const { exportJob } = store.getState();
      sendChosenFile(response, exportJob?.status === 'done' ? exportJob.result.outputPath : undefined);
    })
    .get('/thumbnail', ({ query }, response) =>
      sendConverted(response.type('jpeg'), getFootage(), timeQuerySchema.parse(query).timeMs, THUMBNAIL_ARGS),
    )
    .get('/preview', ({ query }, response) =>
      sendConverted(response.type('webm'), getFootage(), timeQuerySchema.parse(query).timeMs, PREVIEW_ARGS),
    );
}
