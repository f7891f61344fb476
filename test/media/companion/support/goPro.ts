import { readFileSync, writeFileSync } from 'node:fs';

import { encodeGpmfPackets } from '../../../support/gpmfPackets';
import { runFfmpeg } from './inputs';

/** A gray video with a GPMF track. ffmpeg cannot create one, so the packets are muxed as raw video and then retagged. */
export async function writeGoProVideo(filePath, options) {
  const packets = encodeGpmfPackets(options);
  writeFileSync(`${filePath}.raw`, Buffer.concat(packets));
  await runFfmpeg(
    ['-f', 'lavfi', '-i', `color=gray:size=160x90:rate=10:duration=${options.durationS}`],
    [
      '-f',
      'rawvideo',
      '-pixel_format',
      'rgb24',
      '-video_size',
      `${packets[0].length / 3}x1`,
      '-framerate',
      '1',
      '-i',
      `${filePath}.raw`,
    ],
    ['-map', '0', '-map', '1', '-c:0', 'libx264', '-c:1', 'copy', '-f', 'mov', filePath],
  );
  const bytes = readFileSync(filePath);
  bytes.write('mhlrmeta', bytes.lastIndexOf('mhlrvide'));
  bytes.write('gpmd', bytes.lastIndexOf('stsd') + 16);
  writeFileSync(filePath, bytes);
}
