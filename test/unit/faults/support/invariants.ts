import { expect } from 'vitest';

import { readWholeFile } from '../../../../src/core/runtime/fileStore';
import { findBestLap } from '../../../../src/core/telemetry/lap';
import { parseSrt } from '../../../support/testApp';
import { STREAM_KEY } from './scenarioEvents';

const MAX_LOST_MS = { kill: 1000, powerLoss: 5000 };
/** Covers GPS drift, and a gate anywhere on the track. */
const LAP_TOLERANCE_MS = 1000;

function assertRecordingIsKept(loaded, { originMs, endMs, pressTimesMs, isPowerLost, name }) {
  const { session, lapEdits } = loaded;
  const maxLostMs = isPowerLost ? MAX_LOST_MS.powerLoss : MAX_LOST_MS.kill;
  expect(endMs - originMs - session.durationMs, 'lostMs').toBeLessThanOrEqual(maxLostMs);
  if (!isPowerLost && session.sampleCount > 0) expect(session.damage).toBeNull();
  expect(session.name).toBe(name ?? session.name);
  expect(
    lapEdits.presses.map(({ timeMs }) => originMs + timeMs),
    'presses',
  ).toEqual(expect.arrayContaining(pressTimesMs.filter((timeMs) => timeMs < endMs - MAX_LOST_MS.kill)));
}

/** Call after a launch without faults. */
export async function assertStorageIsConsistent({ simulator, appProcess, recordings, fastestLapMs }) {
  const { fileStore } = simulator.platform;
  const { sessions, sessionLibrary } = appProcess.services;
  const loadedSessions = new Map();
  expect([...fileStore.listDirectory('unindexed'), ...fileStore.listDirectory('restore')]).toEqual([]);
  for (const session of sessions.listSessions(1000)) {
    const laps = sessions.listLaps(session.id);
    const loaded = await sessionLibrary.loadSession(session.id);
    loadedSessions.set(session.id, loaded);
    expect({ session, laps }).toEqual({ session: loaded.session, laps: loaded.timing.laps });
    expect(session.state).toMatch(/finished|failed/);
    if (session.origin === 'recorded' && session.damage === null) {
      const text = Buffer.from(readWholeFile(fileStore, session.filePath)).toString();
      const blockCount = text.split('</font>').length - 1;
      expect([...parseSrt(text).timeMs]).toEqual(Array.from({ length: blockCount }, (_, index) => index * 100));
      expect(session).toMatchObject({ fileSizeBytes: text.length, sampleCount: blockCount });
    }
    const bestGpsLap = findBestLap(loaded.timing.lapsByMethod.gps ?? []);
    expect(bestGpsLap?.durationMs ?? Infinity, 'best GPS lap').toBeGreaterThan(fastestLapMs - LAP_TOLERANCE_MS);
    expect(fileStore.listDirectory(`sessions/${session.id}`).join()).not.toMatch(/\.tmp|\.damaged/);
  }
  expect(fileStore.listDirectory('sessions').sort()).toEqual([...loadedSessions.keys()].sort());
  for (const [sessionId, recording] of recordings) assertRecordingIsKept(loadedSessions.get(sessionId), recording);
  expect(Buffer.from(readWholeFile(fileStore, 'logs/current.log')).toString()).not.toContain(STREAM_KEY);
}

export function assertSensorsAreReleased({ location, motion, phone, broadcast }) {
  expect({
    gpsWatcherCount: location.getWatcherCount(),
    motionWatcherCount: motion.getWatcherCount(),
    hasBackgroundGps: location.store.getState().isBackgroundEnabled,
    isInSessionMode: phone.store.getState().isInSessionMode,
    encoderSettings: broadcast.publisher.encoder.getState().settings,
  }).toEqual({
    gpsWatcherCount: 0,
    motionWatcherCount: 0,
    hasBackgroundGps: false,
    isInSessionMode: false,
    encoderSettings: null,
  });
}

export function assertNothingIsOpen({ simulator, appProcess }) {
  expect({
    timerCount: appProcess.timers.size,
    fileHandleCount: appProcess.fileHandles.size,
    subscriptionCount: appProcess.subscriptions.size,
    bluetoothResourceCount: simulator.devices.ble.getOpenResourceCount(),
  }).toEqual({ timerCount: 0, fileHandleCount: 0, subscriptionCount: 0, bluetoothResourceCount: 0 });
}
