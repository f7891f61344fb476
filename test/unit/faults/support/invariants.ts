import { expect } from 'vitest';

import { readWholeFile } from '../../../../src/core/runtime/fileStore';
import { findBestLap } from '../../../../src/core/telemetry/lap';
import { parseSrt } from '../../../support/testApp';
import { STREAM_KEY } from './scenarioEvents';

const MAX_LOST_MS = 1000;
/** Covers GPS drift, and a gate anywhere on the track. */
const LAP_TOLERANCE_MS = 1000;

function assertRecordingIsKept(log, { originMs, endMs, manualLaps }) {
  expect(endMs - originMs - (log?.durationMs ?? 0), 'lostMs').toBeLessThanOrEqual(MAX_LOST_MS);
  const storedLaps = [...(log?.laps ?? []), ...(log?.replacedLaps ?? [])];
  for (const { startMs, durationMs } of manualLaps.filter(
    (lap) => lap.startMs + lap.durationMs < endMs - MAX_LOST_MS,
  )) {
    expect(storedLaps).toContainEqual(expect.objectContaining({ startMs: startMs - originMs, durationMs }));
  }
}

/** Call after a launch without faults. */
export function assertStorageIsConsistent({ simulator, appProcess, recordings, fastestLapMs }) {
  const { fileStore } = simulator.platform;
  const { sessions } = appProcess.services;
  const logs = new Map();
  for (const session of sessions.listSessions(1000)) {
    const bytes = readWholeFile(fileStore, session.filePath);
    const log = parseSrt(bytes);
    logs.set(session.id, log);
    expect(
      log.timeMs.findIndex((timeMs, index) => timeMs !== index * 100),
      'first block out of order',
    ).toBe(-1);
    expect(log.timeMs.length, 'blocks read').toBe(Buffer.from(bytes).toString().split('</font>').length - 1);
    expect(sessions.listLaps(session.id)).toEqual(log.laps);
    expect(session).toMatchObject({
      state: expect.stringMatching(/finished|failed/),
      fileSizeBytes: bytes.length,
      sampleCount: log.timeMs.length,
      durationMs: log.durationMs,
      flashCount: log.flashTimesMs.length,
      lapCount: log.laps.length,
      bestLapMs: findBestLap(log.laps)?.durationMs ?? null,
    });
    const bestAutomaticLap = findBestLap(log.laps.filter(({ source }) => source === 'automatic'));
    expect(bestAutomaticLap?.durationMs ?? Infinity, 'best automatic lap').toBeGreaterThan(
      fastestLapMs - LAP_TOLERANCE_MS,
    );
    expect(fileStore.listDirectory(`sessions/${session.id}`).join()).not.toContain('.tmp');
  }
  expect(fileStore.listDirectory('sessions').sort()).toEqual([...logs.keys()].sort());
  expect(fileStore.listDirectory('unindexed')).toEqual([]);
  for (const [sessionId, recording] of recordings) assertRecordingIsKept(logs.get(sessionId), recording);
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
