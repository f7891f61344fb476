import { expect, test } from 'vitest';

import { hasCompetingMatch } from '../../../companion/day/competingMatches';

function buildMatch({ startEpochMs = 3_600_000, offsetMs = 100_000, method = 'motion', correlation = 0.999 }) {
  return { session: { log: { startEpochMs, durationMs: 600_000 } }, mapping: { offsetMs }, method, correlation };
}

test.each([
  ['fits better', { correlation: 0.9995 }, true],
  ['fits almost as well', { correlation: 0.9985 }, true],
  ['has its code in the video', { method: 'qr', correlation: 0.9 }, true],
  ['fits much worse', { correlation: 0.99 }, false],
  ['is in a later part of the video', { offsetMs: -550_000 }, false],
  ['is in an earlier part of the video', { offsetMs: 750_000 }, false],
  ['is the same ride on another logger', { startEpochMs: 41_000, offsetMs: 60_000 }, false],
])('a session that %s (%o) is a competing match: %s', (_, otherOptions, expected) => {
  const match = buildMatch({ startEpochMs: 0 });
  expect(hasCompetingMatch(match, [match, buildMatch(otherOptions)])).toBe(expected);
});
