import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildScatterPlot } from '../../../src/core/graphics/scatterPlot';
import { buildUnindexedSession } from '../../../src/core/recording/session';
import { buildSessionDocument } from '../../../src/core/recording/sessionDocument';
import { buildSharedName } from '../../../src/core/season/sessionDays';
import { listSessionItems } from '../../../src/core/season/sessionList';
import { buildHistoryPlot, listHistoryDays } from '../../../src/core/season/trackHistory';
import { createTestApp } from '../../support/testApp';

const TRACK_NAMES = { ring: 'Nürburgring', most: 'Most' };

/** `localTime` is ten hours ahead of UTC. */
function buildSession(localTime, patch = {}) {
  const start = { startEpochMs: Date.parse(`2026-${localTime}:00+10:00`), utcOffsetMin: 600 };
  const document = buildSessionDocument(localTime.replace(/\D/g, ''), start, 'recording.SRT');
  return { ...buildUnindexedSession(document), state: 'finished', trackId: 'ring', vehicleId: 'bike', ...patch };
}

const SESSIONS = [
  buildSession('07-05T10:00', { trackId: 'most', vehicleId: 'kart' }),
  buildSession('06-14T18:00', { trackId: null }),
  buildSession('06-14T15:00', { note: '100% new tires' }),
  buildSession('06-14T12:00', { riderName: 'Anna' }),
  buildSession('06-14T11:00', { name: 'Wet race' }),
  buildSession('06-14T09:00'),
];

function listTitles(filter, minCount = 20, rows = SESSIONS) {
  const sources = {
    sessions: { listSessions: (maxCount) => rows.slice(0, maxCount) },
    tracks: { findTrack: (trackId) => trackId && { name: TRACK_NAMES[trackId] } },
    vehicles: [{ id: 'kart', name: 'Rotax' }],
  };
  return listSessionItems(sources, { searchText: '', ...filter }, minCount).map(({ title = 'day' }) => title);
}

test('sessions are grouped by local day and track, and numbered for each rider', () => {
  expect(listTitles({}).join(' | ')).toBe(
    'day | Most, session 1 | day | Session 2026-06-14 18.00 | day | Nürburgring, session 3 | Nürburgring, session 1 | Wet race | Nürburgring, session 1',
  );
});

test('a shared file has the date before a generated title, and its import is numbered again', () => {
  const [numbered, named] = [SESSIONS[2], SESSIONS[4]];
  const name = buildSharedName(numbered, 'Nordschleife, session 3');
  expect([name, buildSharedName(named, named.name)]).toEqual(['2026-06-14 Nordschleife, session 3', 'Wet race']);
  expect(listTitles({}, 20, [{ ...numbered, name }])).toEqual(['day', 'Nürburgring, session 1']);
});

test('imported sessions that have the name of their track are numbered', () => {
  const rows = ['06-14T11:00', '06-14T10:00'].map((localTime) => buildSession(localTime, { name: 'Nürburgring' }));
  expect(listTitles({}, 20, rows)).toEqual(['day', 'Nürburgring, session 2', 'Nürburgring, session 1']);
});

test.each([
  [{ searchText: ' NURBURG 100% ' }, 'Nürburgring, session 3'],
  [{ searchText: 'june wet' }, 'Wet race'],
  [{ searchText: 'rotax' }, 'Most, session 1'],
  [{ riderName: 'Anna' }, 'Nürburgring, session 1'],
  [{ vehicleId: 'kart', riderName: null }, 'Most, session 1'],
  [{ trackId: null }, 'Session 2026-06-14 18.00'],
])('the filter %j keeps one session, with its number', (filter, expectedTitle) => {
  expect(listTitles(filter)).toEqual(['day', expectedTitle]);
});

test('a page of any size is a prefix of the whole list', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 9 }), { maxLength: 9 }),
      fc.integer({ min: 1, max: 30 }),
      (dayCounts, minCount) => {
        const rows = dayCounts.flatMap((count, day) =>
          Array.from({ length: count }, (_, hour) => buildSession(`06-${20 - day}T${20 - hour}:00`)),
        );
        const titles = listTitles({}, minCount, rows);
        expect(titles).toEqual(listTitles({}, 999, rows).slice(0, titles.length));
        expect(titles.filter((title) => title !== 'day').length).toBeGreaterThanOrEqual(
          Math.min(minCount, rows.length),
        );
      },
    ),
  );
});

test('a track’s history has the best and the median of the laps that count, per vehicle', async () => {
  const { sessions, sessionHistory } = (await createTestApp()).services;
  function saveSession(localTime, durationsS, patch = {}, source = 'automatic') {
    const laps = [1, ...durationsS].map((durationS, index) => ({
      index,
      startMs: index,
      durationMs: 1000 * durationS,
      uncertaintyMs: null,
      kind: index === 0 ? 'excluded' : 'timed',
      source,
    }));
    sessions.saveSession(buildSession(localTime, { ...patch, bestLapMs: 1000 * Math.min(...durationsS) }), laps);
  }
  saveSession('05-01T10:00', [99, 90, 92], { vehicleId: null });
  saveSession('06-14T09:00', [85, 89, 86, 88]);
  saveSession('06-14T11:00', [84, 87, 120]);
  saveSession('06-14T12:00', [70], { riderName: 'Anna' });
  saveSession('06-14T13:00', [70], {}, 'manual');
  saveSession('06-14T14:00', [70], { vehicleId: 'kart' });
  saveSession('06-14T15:00', [70], { trackId: 'most' });

  const days = listHistoryDays(sessionHistory.listPersonalResults('ring'), 'bike');
  expect(days).toMatchObject([
    { bestLapMs: sessions.findPersonalBest('ring', 'bike').durationMs, medianLapMs: 86_000 },
    { bestLapMs: 90_000, medianLapMs: 92_000 },
  ]);
  const commands = buildScatterPlot(buildHistoryPlot(days), { width: 350, height: 200 });
  expect(commands.map(({ text }) => text)).toEqual(expect.arrayContaining(['1:24', '1:32', '1 May', '14 Jun']));
});
