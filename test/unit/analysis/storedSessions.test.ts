import { expect, test } from 'vitest';

import { createSessionAnalyzer } from '../../../src/core/analysis/sessionAnalyzer';
import { buildNewSession } from '../../../src/core/recording/sessionFiles';
import { timeLaps } from '../../../src/core/timing/gates/timeLaps';
import { getPlacementAtDistance } from '../../../src/core/timing/paths/lapPath';
import { createCornerRepository } from '../../../src/storage/cornerRepository';
import { createTestApp } from '../../support/testApp';
import { buildLog, RIDE } from './analysisFixtures';

const log = buildLog();

async function createAppWithTracks() {
  const { services, simulator } = await createTestApp({ ride: RIDE.ride });
  const trackIds = [1, 2].map(
    () => services.tracks.insertTrack(RIDE.gate, { lengthM: 2300, centerline: [RIDE.gate, RIDE.gate] }).id,
  );
  return { services, trackIds, cornerRepository: createCornerRepository(simulator.platform.database) };
}

test('a track keeps the corners of its first analysis with three laps, also after its gate moves', async () => {
  const { services, trackIds, cornerRepository } = await createAppWithTracks();
  await services.analyzeStoredSession({ trackId: trackIds[0], log, laps: log.laps.slice(0, 2) });
  expect(cornerRepository.findCorners(trackIds[0])).toBeNull();
  const { layout } = await services.analyzeStoredSession({ trackId: trackIds[0], log, laps: log.laps });
  expect(cornerRepository.findCorners(trackIds[0])).toHaveLength(9);

  // Detection would find the two omitted corners again.
  cornerRepository.insertCorners(trackIds[1], cornerRepository.findCorners(trackIds[0]).slice(0, 7));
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
  const { services, trackIds, cornerRepository } = await createAppWithTracks();
  cornerRepository.insertCorners = () => {
    throw new Error('database or disk is full');
  };
  const analysis = await createSessionAnalyzer({ ...services, cornerRepository })({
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
    const session = buildNewSession(id, { startEpochMs: (startEpochMs += 3_600_000), utcOffsetMin: 0 });
    services.sessions.insertSession({
      ...session,
      state: 'finished',
      trackId: trackIds[0],
      vehicleId: 'bike',
      ...sessionPatch,
    });
    services.sessions.replaceLaps(id, [
      { ...log.laps[0], durationMs: 1000, kind: 'excluded' },
      { ...log.laps[1], ...lapPatch },
    ]);
  }
  insertSession('first', {}, { durationMs: 80_000 });
  insertSession('friend', { origin: 'imported' });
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
