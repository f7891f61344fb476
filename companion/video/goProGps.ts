import type { TelemetryFile } from '../../src/core/formats/logReader';
import { nameFileInErrors } from '../commandLine';
import { readFfmpegOutput } from './ffmpeg';
import { openWithChapters, type Chapter, type Footage } from './footage';
import { parseGpmfPackets, type GpmfPacket } from './gpmf';
import { buildFileArgs, listPackets } from './probe';

async function readGpmfPackets({ filePath, gpmfStreamIndex, startMs }: Chapter): Promise<GpmfPacket[]> {
  if (gpmfStreamIndex === null) return [];
  const inputArgs = buildFileArgs(filePath);
  const [trackData, packets] = await Promise.all([
    readFfmpegOutput([...inputArgs, '-map', `0:${gpmfStreamIndex}`, '-c', 'copy', '-f', 'data', '-']),
    listPackets(inputArgs, gpmfStreamIndex),
  ]);
  let byteOffset = 0;
  return packets.map((packet) => ({
    startMs: startMs + packet.startMs,
    durationMs: packet.durationMs,
    data: trackData.subarray(byteOffset, (byteOffset += packet.byteCount)),
  }));
}

/** The camera's own GPS, in footage time. Null when the footage has no GPMF track, or no fix in it. */
export async function readGoProGps({ chapters }: Footage): Promise<TelemetryFile | null> {
  return parseGpmfPackets((await Promise.all(chapters.map(readGpmfPackets))).flat());
}

/** Reads a GoPro's video, with its other chapters, as a session. */
export async function readGoProSession(filePath: string): Promise<TelemetryFile> {
  const footage = await openWithChapters(filePath);
  const file = await nameFileInErrors(filePath, () => readGoProGps(footage));
  if (file === null)
    throw new Error(`${filePath}: this video has no GPS fix; only a GoPro's original with GPS on is a session`);
  return file;
}
