import { execa } from 'execa';

import { paintDisplayList } from '../../../../companion/canvas/canvasPainter';
import { createNodeCanvas } from '../../../../companion/canvas/nodeCanvas';
import { createGauges } from '../../../../src/core/graphics/gauges/gaugeLayout';
import { runFfmpeg } from './inputs';

export async function probeStreams(filePath) {
  const { stdout } = await execa('ffprobe', ['-of', 'json', '-show_streams', `file:${filePath}`]);
  return Object.fromEntries(JSON.parse(stdout).streams.map((stream) => [stream.codec_type, stream]));
}

/** The first frame at or after `timeMs`, as a player shows it. */
export async function decodeFrame(filePath, timeMs) {
  const filters = `select='gte(t,${(timeMs - 1) / 1000})',scale=flags=accurate_rnd+full_chroma_int,format=rgba`;
  const { stdout } = await runFfmpeg(
    '-i',
    `file:${filePath}`,
    '-vf',
    filters,
    '-frames:v',
    '1',
    '-c:v',
    'pam',
    '-f',
    'image2pipe',
    '-',
  );
  const [width, height] = Buffer.from(stdout.subarray(2, 40)).toString().match(/\d+/g).map(Number);
  const pixels = stdout.subarray(-4 * width * height);
  return { width, height, getPixel: (x, y) => [...pixels.subarray(4 * (y * width + x), 4 * (y * width + x + 1))] };
}

/** The number of pixels whose green differs clearly between the frame and the gauge painted over gray. */
export function countDifferentPixels(frame, gauge, values) {
  const { x, y, width, height } = gauge.bounds;
  const canvas = createNodeCanvas(gauge.bounds);
  const background = { kind: 'rect', x: 0, y: 0, width, height, color: '#808080' };
  paintDisplayList(canvas.getContext('2d'), [background, ...gauge.staticLayer, ...gauge.buildDynamicLayer(values)]);
  const expectedPixels = canvas.data();
  let count = 0;
  for (let index = 0; index < width * height; index++) {
    const [, green] = frame.getPixel(x + (index % width), y + Math.floor(index / width));
    if (Math.abs(green - expectedPixels[4 * index + 1]) > 90) count++;
  }
  return count;
}

/** Reads the speed gauge by comparing it with a picture of each number. Null when none matches. */
export async function readDisplayedSpeed(filePath, timeMs, { gaugeIds = ['speed', 'rpm'], speedUnit = 'kmh' } = {}) {
  const frame = await decodeFrame(filePath, timeMs);
  const gauge = createGauges(frame, gaugeIds, { speedUnit, maxRpm: 1, redlineRpm: 1 }).find(({ id }) => id === 'speed');
  const kmhPerUnit = speedUnit === 'mph' ? 1.609344 : 1;
  const counts = Array.from({ length: 300 }, (_, speed) =>
    countDifferentPixels(frame, gauge, { speedKmh: speed * kmhPerUnit }),
  );
  const minCount = Math.min(...counts);
  return minCount < 0.02 * gauge.bounds.width * gauge.bounds.height ? counts.indexOf(minCount) : null;
}
