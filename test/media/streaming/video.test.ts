import { readFileSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';
import { expect, test, vi } from 'vitest';

import { createHeadlessClock } from '../../../dev/node/headlessSimulator';
import { createNodeFileStore } from '../../../dev/node/nodeFileStore';
import { cutVideoFile, indexVideoFile } from '../../../src/core/video/mp4File';
import { startIngestServer, STREAM_KEY } from './ingestServer';

function runSimulate({ directory }, ...options) {
  const paths = ['--output', path.join(directory, 'ride.SRT'), '--storage', path.join(directory, 'storage')];
  return execa({ reject: false })`node --import tsx dev/simulate/main.ts ${paths} --video --resolution 480p ${options}`;
}

/** Launches the app on the storage, and decodes the only session's only part. */
async function probeSession({ directory }) {
  const storageDirectory = path.join(directory, 'storage');
  const [session] = JSON.parse((await execa`npm run -s storage -- ${storageDirectory} list --json`).stdout).sessions;
  expect(session.videoPaths).toHaveLength(1);
  const filePath = path.join(storageDirectory, session.videoPaths[0]);
  const { stdout, stderr } = await execa`ffprobe -v warning -count_frames -show_streams -of json ${filePath}`;
  expect(stderr).toBe('');
  const [video, audio] = JSON.parse(stdout).streams;
  // A fragmented file has no nb_frames.
  expect(video).toMatchObject({ codec_name: 'h264', avg_frame_rate: '30/1', nb_frames: video.nb_read_frames });
  expect(audio.codec_name).toBe('aac');
  expect(Math.abs(audio.duration - video.duration)).toBeLessThan(0.1);
  const { startMs } = JSON.parse(readFileSync(filePath.replace(/mp4$/, 'json'), 'utf8'));
  return {
    session,
    bitrateBps: Number(video.bit_rate),
    missingMs: session.durationMs - video.duration * 1000,
    startMs,
  };
}

async function expectWholeVideo(server) {
  const { session, bitrateBps, missingMs, startMs } = await probeSession(server);
  expect(session).toMatchObject({ state: 'finished', durationMs: 8000 });
  expect(startMs).toBeLessThanOrEqual(100);
  expect(Math.abs(missingMs - startMs)).toBeLessThanOrEqual(34);
  expect(Math.abs(bitrateBps / 3_000_000 - 1)).toBeLessThan(0.1);
}

test('the file has every frame and its full bitrate through a server restart', async () => {
  const server = await startIngestServer();
  const simulation = runSimulate(server, '--duration-s=8', `--stream=${server.ingestUrl}/${STREAM_KEY}`);
  let liveCount = 0;
  for await (const line of simulation.iterable({ from: 'stderr' })) {
    if (line === 'Stream live' && ++liveCount === 1) await server.killNginx();
    if (line === 'Stream reconnecting') await server.startNginx();
  }
  expect(liveCount).toBe(2);
  await expectWholeVideo(server);
});

test('the file has every frame with no server', async () => {
  const server = await startIngestServer();
  await server.killNginx();
  const { stderr } = await runSimulate(server, '--duration-s=8', `--stream=${server.ingestUrl}/${STREAM_KEY}`);
  expect(stderr).toContain('Cannot reach the server');
  await expectWholeVideo(server);
});

test('after SIGKILL, the next launch makes the file playable, and at most 3 s are lost', async () => {
  const server = await startIngestServer();
  const simulation = runSimulate(server, '--duration-s=60');
  const fileStore = createNodeFileStore(path.join(server.directory, 'storage'));
  const getSizeBytes = () =>
    fileStore.getFileSize(`sessions/${fileStore.listDirectory('sessions')[0]}/video/part-1.mp4`);
  await vi.waitUntil(() => getSizeBytes() > 2e6, { timeout: 50_000, interval: 900 });
  simulation.kill('SIGKILL');
  await simulation;
  const { session, missingMs } = await probeSession(server);
  expect(session.state).toBe('failed');
  // The recording itself can lose 0.5 s.
  expect(missingMs).toBeLessThanOrEqual(2500);
});

test.each(['empty_moov', 'empty_moov+default_base_moof', 'empty_moov+separate_moof', 'cmaf+dash'])(
  'fragments with the flags %s decode to the same frames after indexing and after a cut',
  async (flags) => {
    const { directory } = await startIngestServer();
    const runTool = execa({ cwd: directory, lines: true });
    const inputs = ['testsrc2=size=320x180:rate=30', 'sine=sample_rate=48000'].flatMap((input) => [
      '-f',
      'lavfi',
      '-i',
      input,
    ]);
    await runTool`ffmpeg ${inputs} -t 6 -c:v libx264 -bf 0 -g 30 -sc_threshold 0 -movflags frag_keyframe+${flags} a.mp4`;
    async function hashFrames(fileName) {
      const { stdout, stderr } = await runTool`ffmpeg -v warning -i ${fileName} -fps_mode passthrough -f framemd5 -`;
      expect(stderr).toEqual([]);
      return stdout.filter((line) => line.startsWith('0,')).map((line) => line.split(',').at(-1));
    }
    const frames = await hashFrames('a.mp4');
    expect(frames).toHaveLength(180);
    const dependencies = { fileStore: createNodeFileStore(directory), clock: createHeadlessClock() };
    await indexVideoFile(dependencies, 'a.mp4');
    expect(await hashFrames('a.mp4')).toEqual(frames);
    await cutVideoFile(dependencies, { sourcePath: 'a.mp4', clipPath: 'b.mp4', range: { startMs: 2500, endMs: 4490 } });
    expect(await hashFrames('b.mp4')).toEqual(frames.slice(60, 135));
  },
);
