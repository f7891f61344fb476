import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { timeSession } from '../../../bench/harness/timeSession';
import { FormatError } from '../../../src/core/formats/formatError';
import { createByteReader } from '../../../src/core/runtime/fileStore';
import { getTimingVersion } from '../../../src/core/timing/tracks/track';
import { buildTurnAt, findTrackProblem, listSectorEnds, replaceTurn } from '../../../src/core/timing/tracks/trackEdits';
import { formatTrackFile, isTrackFile, readTrackFile } from '../../../src/core/timing/tracks/trackFile';
import { buildTrackGeometry } from '../../../src/core/timing/tracks/trackGeometry';
import { createOvalApp } from './ovalApp';
import { buildLog, createOval, generateFixes, placeGate } from './syntheticRide';

const { track: TRACK } = timeSession(buildLog(generateFixes()), [], { gate: placeGate(), finishGate: null });
const BACK_STRAIGHT_GATE = placeGate(0, 50, 270);

function createFile(text) {
  const bytes = new TextEncoder().encode(text);
  return { sizeBytes: bytes.length, openReader: () => createByteReader(bytes) };
}

describe('an edit', () => {
  test.each([1, 2, 5, 8])('gives %i sectors, and keeps the timing version', (sectorCount) => {
    const track = { ...TRACK, sectorEnds: listSectorEnds(TRACK, sectorCount) };
    expect(buildTrackGeometry(track).sectorEndsM).toHaveLength(sectorCount - 1);
    expect([findTrackProblem(track), getTimingVersion(track)]).toEqual([null, getTimingVersion(TRACK)]);
  });

  test('of a turn’s number renumbers the later ones', () => {
    const turn = { ...buildTurnAt(buildTrackGeometry(TRACK).path, placeGate(0, 100, 270)), number: 5 };
    const { turns } = buildTrackGeometry({ ...TRACK, turns: replaceTurn(TRACK, null, turn) });
    expect(turns.map(({ number }) => number)).toEqual([1, 5, 6]);
  });

  test('that adds a finish keeps only the turns before it', () => {
    const { path, turns } = buildTrackGeometry({ ...TRACK, finishGate: placeGate(0, 100, 270) });
    expect([path.isClosed, path.lengthM, turns.length]).toEqual([false, expect.closeTo(TRACK.lengthM / 2, -1), 1]);
  });

  test.each([
    ['finishBeforeStart', { finishGate: placeGate(10) }],
    ['emptySector', { sectorEnds: [placeGate(50), placeGate(51)] }],
    ['duplicateTurnNumber', { turns: TRACK.turns.map((turn) => ({ ...turn, number: 3 })) }],
  ])('is refused as %s', (problem, patch) => {
    expect(findTrackProblem({ ...TRACK, ...patch })).toBe(problem);
  });
});

describe('a track file', () => {
  const text = formatTrackFile(TRACK);

  test('reads the same after an editor has indented it and added a byte order mark', () => {
    const file = createFile(`\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`);
    expect([isTrackFile(file), readTrackFile(file)]).toEqual([true, TRACK]);
  });

  test('with any damage gives a usable track or a FormatError', () => {
    const offsetArbitrary = fc.oneof(fc.nat(400), fc.nat(text.length));
    fc.assert(
      fc.property(
        offsetArbitrary,
        fc.nat(20),
        fc.constantFrom('', '9', '-', 'e9', 'null', '"'),
        (offset, length, insert) => {
          const file = createFile(text.slice(0, offset) + insert + text.slice(offset + length));
          let track;
          try {
            track = readTrackFile(file);
          } catch (error) {
            return error instanceof FormatError;
          }
          return buildTrackGeometry(track).path.lengthM > 0;
        },
      ),
    );
  });

  test('gives a friend the same line, and changes a saved track only with consent', async () => {
    const [owner, friend] = [await createOvalApp(), await createOvalApp()];
    const { trackId } = await owner.recordRide();
    owner.services.tracks.updateTrack(trackId, { name: 'Oval', gate: BACK_STRAIGHT_GATE });
    await owner.services.trackExchange.shareTrack(owner.services.tracks.findTrack(trackId));
    const file = createFile(owner.readText(owner.sharedItems.at(-1).filePath));

    const { tracks, trackExchange } = friend.services;
    const { id } = trackExchange.importTrackFile(file);
    expect((await friend.recordRide()).trackId).toBe(id);
    tracks.updateTrack(id, { gate: placeGate() });
    for (const [isAccepted, gate] of [
      [false, placeGate()],
      [true, BACK_STRAIGHT_GATE],
    ]) {
      trackExchange.importTrackFile(file);
      trackExchange.answerOffer(isAccepted);
      expect(tracks.listTracks()).toMatchObject([{ name: 'Oval', gate }]);
    }
  });

  test('of a saved track offers only the parts that differ', async () => {
    const { tracks, trackExchange } = (await createOvalApp()).services;
    const { id } = tracks.insertTrack(TRACK, TRACK.name);
    trackExchange.importTrackFile(createFile(text));
    expect(trackExchange.offerStore.getState()).toEqual([]);
    trackExchange.importTrackFile(createFile(formatTrackFile({ ...TRACK, name: 'Oval' })));
    expect(trackExchange.offerStore.getState()).toEqual([{ trackId: id, patch: { name: 'Oval' } }]);
  });
});

test('a logger’s name and splits are applied to a new track immediately, and its line is only offered', async () => {
  const { tracks, trackExchange } = (await createOvalApp()).services;
  const { id } = tracks.insertTrack(TRACK);
  const splitGates = [placeGate(0, 100, 270)];
  for (const eastM of [0, 100]) {
    const log = buildLog(generateFixes(), { gate: { ...placeGate(eastM), halfWidthM: 12 } });
    trackExchange.offerFileTrack(tracks.findTrack(id), { log, trackName: 'Oval', splitGates });
    expect(tracks.findTrack(id)).toMatchObject({ name: 'Oval', sectorEnds: splitGates, gate: placeGate() });
    expect(trackExchange.offerStore.getState()[0]?.patch.gate).toEqual(eastM === 0 ? undefined : placeGate(eastM));
  }
});

test('a line is not offered again after it was declined, nor when it is inferred and at most one fix late', async () => {
  const { tracks, trackExchange } = (await createOvalApp()).services;
  const track = tracks.insertTrack(TRACK);
  function isOffered(eastM, isGateInferred) {
    const fixes = generateFixes().filter(({ timeMs }) => timeMs % 1000 === 0);
    const log = buildLog(fixes, { gate: { ...placeGate(eastM), halfWidthM: 12 } });
    trackExchange.offerFileTrack(track, { log, isGateInferred });
    const offers = trackExchange.offerStore.getState();
    trackExchange.answerOffer(false);
    return offers.length > 0;
  }
  expect([isOffered(25, true), isOffered(25, false), isOffered(27, false), isOffered(130, true)]).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

test('an import of many files leaves one offer for each track', async () => {
  const { tracks, trackExchange } = (await createOvalApp()).services;
  const savedTracks = [tracks.insertTrack(TRACK), tracks.insertTrack(TRACK)];
  const log = buildLog(generateFixes(), { gate: { ...placeGate(100), halfWidthM: 12 } });
  for (const track of [...savedTracks, ...savedTracks]) trackExchange.offerFileTrack(track, { log });
  for (const isAccepted of [true, false]) trackExchange.answerOffer(isAccepted);
  expect(savedTracks.map(({ id }) => tracks.findTrack(id).gate)).toEqual([placeGate(100), placeGate()]);
  expect(trackExchange.offerStore.getState()).toEqual([]);
});

test('merging moves every session to the remaining track', async () => {
  const app = await createOvalApp();
  const { sessions, tracks, trackEditor } = app.services;
  const [first, second] = [await app.recordRide(), await app.recordRide({ track: createOval(260, 25) })];
  expect(tracks.listTracks()).toHaveLength(2);
  await trackEditor.mergeTrack(second.trackId, first.trackId);
  expect(tracks.listTracks()).toHaveLength(1);
  expect(sessions.findSession(second.id)).toMatchObject({ trackId: first.trackId, bestLapMs: expect.any(Number) });
});
