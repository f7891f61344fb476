import { expect, test } from 'vitest';

import { createSessionAnalyzer } from '../../../src/core/analysis/sessionAnalyzer';
import { buildUnindexedSession } from '../../../src/core/recording/session';
import { buildSessionDocument } from '../../../src/core/recording/sessionDocument';
import { timeLaps } from '../../../src/core/timing/gates/timeLaps';
import { getPlacementAtDistance } from '../../../src/core/timing/paths/lapPath';
import { createTestApp } from '../../support/testApp';
import { buildLog, RIDE } from './analysisFixtures';

const log = buildLog();

async function createAppWithTracks() {
  const { services } = await createTestApp({ ride: RIDE.ride });
  const trackIds = [1, 2].map(
    () => services.tracks.insertTrack({ gate: RIDE.gate, lengthM: 2300, centerline: [RIDE.gate, RIDE.gate] }).id,
  );
  return { services, trackIds };
}

test('a track keeps the corners of its first analysis with three laps, also after its gate moves', async () => {
  const { services, trackIds } = await createAppWithTracks();
  await services.analyzeStoredSession({ trackId: trackIds[0], log, laps: log.laps.slice(0, 2) });
  expect(services.tracks.findTrack(trackIds[0]).turns).toBeNull();
  const { layout } = await services.analyzeStoredSession({ trackId: trackIds[0], log, laps: log.laps });
  expect(services.tracks.findTrack(trackIds[0]).turns).toHaveLength(9);

  // Detection would find the two omitted corners again.
  services.tracks.updateTrack(trackIds[1], { turns: services.tracks.findTrack(trackIds[0]).turns.slice(0, 7) });
  const gate = getPlacementAtDistance(layout.path, layout.corners[2].segment.startIndex * layout.stepM);
  const moved = await services.analyzeStoredSession({
    trackId: trackIds[1],
    log,
    laps: timeLaps(log.fixes, { gate }).laps,
  });
  expect(moved.layout.corners.map(({ number, direction }) => number + direction[0]).join(' ')).toBe(
    '1l 2r 3r 4l 5r 6r 7r',
  );
});

test('a full disk does not prevent the analysis', async () => {
  const { services, trackIds } = await createAppWithTracks();
  services.tracks.updateTrack = () => {
    throw new Error('database or disk is full');
  };
  const analysis = await createSessionAnalyzer(services)({
    trackId: trackIds[0],
    log,
    laps: log.laps,
  });
  expect(analysis.layout.corners).toHaveLength(9);
});

test('the history has only laps that count, and sessions of the same track are offered first', async () => {
  const { services, trackIds } = await createAppWithTracks();
  let startEpochMs = 0;
  function insertSession(id, sessionPatch, lapPatch = {}) {
    const document = buildSessionDocument(
      id,
      { startEpochMs: (startEpochMs += 3_600_000), utcOffsetMin: 0 },
      'recording.SRT',
    );
    services.sessions.saveSession(
      {
        ...buildUnindexedSession(document),
        state: 'finished',
        trackId: trackIds[0],
        vehicleId: 'bike',
        lapCount: 2,
        ...sessionPatch,
      },
      [
        { ...log.laps[0], durationMs: 1000, kind: 'excluded' },
        { ...log.laps[1], ...lapPatch },
      ],
    );
  }
  insertSession('first', {}, { durationMs: 80_000 });
  insertSession('friend', { riderName: 'Friend' });
  insertSession('manual', {}, { source: 'manual' });
  insertSession('kart', { vehicleId: 'kart' });
  insertSession('elsewhere', { trackId: trackIds[1] });
  insertSession('open', { state: 'recording', trackId: null });
  insertSession('latest', {}, { durationMs: 79_000 });

  const { listTrackHistory, listOtherSessions } = services.sessionHistory;
  expect(listTrackHistory(trackIds[0], 'bike', 10)).toMatchObject([
    { id: 'latest', countedBestLapMs: 79_000 },
    { id: 'first', countedBestLapMs: 80_000 },
  ]);
  const otherSessions = listOtherSessions(services.sessions.findSession('latest'), 10);
  expect(otherSessions.map(({ id }) => id)).toEqual(['kart', 'manual', 'friend', 'first', 'elsewhere']);
});
