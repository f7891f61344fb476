import { expect, test } from 'vitest';

import { createSrtLapRewriter } from '../../../src/core/formats/srt/srtLapRewriter';
import { getFileLaps } from '../../../src/core/timing/tracks/lapRevision';
import { parseSrt } from '../../support/testApp';
import { createOvalApp, getStoredLaps, TRACK } from './ovalApp';
import { placeGate } from './syntheticRide';

/** Records a ride, and imports its file with the laps and gate that `reviseLaps` returns. */
async function importRide(reviseLaps, rideOptions?) {
  const app = await createOvalApp();
  app.services.automaticTiming.setFixedGate(placeGate());
  const recorded = await app.recordRide(rideOptions);
  const bytes = new TextEncoder().encode(app.readText(recorded.filePath));
  const log = parseSrt(bytes);
  let text = '';
  const rewriter = createSrtLapRewriter(
    log.timeMs,
    { ...getFileLaps(log), ...reviseLaps(log.laps) },
    (part) => (text += part),
  );
  rewriter.pushChunk(bytes);
  rewriter.finishRewrite();
  app.simulator.exchange.offerDocument('friend.SRT', new TextEncoder().encode(text));
  const imported = app.services.sessions.findSession(await app.services.sessionImporter.importSession());
  expect(imported.trackId).toBe(recorded.trackId);
  return { app, imported };
}

test('a gate that its owner set from the pit lane is centered', async () => {
  const { app, imported } = await importRide(() => ({ laps: [], gate: { ...placeGate(0, 68, 270), halfWidthM: 10 } }));
  expect(getStoredLaps(app, imported.id).map(({ kind }) => kind)).toEqual(['timed', 'timed']);
});

test('the logger’s laps are kept, and those of a false trigger are never the best', async () => {
  const { app, imported } = await importRide(([first, ...laps]) => ({
    gate: null,
    laps: [
      { ...first, durationMs: 2600 },
      { ...first, startMs: first.startMs + 2600, durationMs: first.durationMs - 2600 },
      ...laps,
    ],
  }));
  expect(getStoredLaps(app, imported.id).map(({ kind }) => kind)).toEqual(['partial', 'partial', 'timed', 'timed']);
});

test('the logger’s lap from the pit lane is an out lap', async () => {
  const getSpeedMps = (distanceM) => Math.min(30, Math.max(8, distanceM / 3));
  const countEveryLap = (laps) => ({ laps: laps.map((lap) => ({ ...lap, kind: 'timed' })) });
  const { app, imported } = await importRide(countEveryLap, { getSpeedMps, startM: -30 });
  expect(getStoredLaps(app, imported.id).map(({ kind }) => kind)).toEqual(['out', 'timed', 'timed']);
});

test('an export of one lap keeps that lap when the gate moves', async () => {
  const { app, imported } = await importRide(() => ({}), { startM: -50, endM: TRACK.lengthM + 70 });
  await app.services.trackEditor.moveGate(imported.trackId, placeGate(0, 50, 270));
  expect(getStoredLaps(app, imported.id)).toHaveLength(1);
});
