import { onTestFinished } from 'vitest';

import { createHeadlessSimulator, type HeadlessOptions } from '../../dev/node/headlessSimulator';
import { generateRide } from '../../dev/ride/generateRide';
import { readWholeFile } from '../../src/core/runtime/fileStore';
import { createSrtReader } from '../../src/core/formats/srt/srtReader';
import { createServices } from '../../src/services/createServices';

let shortRide;

/** The built-in track with three whole laps. */
export function getShortRide() {
  return (shortRide ??= generateRide({ lapCount: 3 }));
}

/** The real services on fakes and a virtual clock. The bike is parked until `simulator.player.startRide()`. */
export async function createTestApp(options: HeadlessOptions = {}, replacePorts = (platform) => platform) {
  const simulator = await createHeadlessSimulator({ ride: options.ride ?? getShortRide().ride, ...options });
  const services = createServices(replacePorts(simulator.platform));
  const sharedItems = [];
  simulator.phone.onShare((item) => sharedItems.push(item));
  onTestFinished(services.dispose);
  await services.recoveredSessionIds;
  await services.indexUpdater.updateIndex();
  await simulator.clock.runFor(0);
  const { fileStore, database } = simulator.platform;

  return {
    services,
    simulator,
    clock: simulator.clock,
    fileStore,
    sharedItems,
    readText: (filePath) => new TextDecoder().decode(readWholeFile(fileStore, filePath)),
    /** The text of the file that Share gives. */
    async shareText(session, format = 'srt') {
      await (await services.sessionExporter.prepareShare(session, format)).shareWhole();
      return new TextDecoder().decode(readWholeFile(fileStore, sharedItems.at(-1).filePath));
    },
    /** Rides and records, and returns the stored session. */
    async recordSession(durationMs) {
      simulator.player.startRide();
      services.recorder.startRecording();
      await simulator.clock.runFor(durationMs);
      return services.sessions.findSession((await services.recorder.stopRecording()).id);
    },
    /** A new process on the same storage, as after a kill. */
    relaunchApp: (overrides: HeadlessOptions = {}) =>
      createTestApp({ ...options, clock: undefined, fileStore, database, ...overrides }),
  };
}

export function parseSrt(content) {
  const reader = createSrtReader();
  reader.pushChunk(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  return reader.finishLog();
}

export function overwriteFile(fileStore, filePath, bytes) {
  fileStore.deletePath(filePath);
  fileStore.openWriter(filePath).writeBytes(bytes);
}
