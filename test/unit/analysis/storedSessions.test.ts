import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { runInTemporaryDirectory } from '../../../bench/harness/temporaryDirectory';
import { buildDebriefReport, formatDebriefReport } from '../../../companion/commands/debriefReport';
import { buildResultImage, RESULT_IMAGE_SIZES } from '../../../src/core/analysis/resultImage';
import { createTestApp } from '../../support/testApp';
import { analyzeLog, buildLog, offsetColumn, RIDE } from './analysisFixtures';

test('the companion finds in the shared file what the app finds in the session', async () => {
  const app = await createTestApp({ ride: RIDE.ride });
  const { sessionLibrary, sessionAnalyzer } = app.services;
  const session = await app.recordSession(RIDE.ride.t_ms.at(-1));
  const { debrief } = await sessionAnalyzer.analyzeLoadedSession(await sessionLibrary.loadSession(session.id));
  const expectedFindings = [...debrief.findingsByLap.values()].flat();
  const text = await app.shareText(session);
  await runInTemporaryDirectory(async (directory) => {
    const [filePath, otherPath] = ['ride.SRT', 'other.SRT'].map((fileName) => path.join(directory, fileName));
    writeFileSync(filePath, text);
    const report = await buildDebriefReport(filePath);
    const findings = report.laps.flatMap((lap) => lap.findings);
    expect([findings.map(({ turn }) => turn), expectedFindings.map(({ turn }) => turn.number)]).toEqual([
      [2, 7, 5],
      [2, 7, 5],
    ]);
    findings.forEach(({ lossMs }, index) => expect(Math.abs(lossMs - expectedFindings[index].lossMs)).toBeLessThan(20));
    expect(formatDebriefReport(report)).toMatch(
      /^Lap 2 .* to find in 3 turns\n {2}Turn 2: 0\.\d s against lap [13]\. You /m,
    );

    writeFileSync(otherPath, text.replaceAll(/(latitude|lat): 47\./g, '$1: 48.'));
    await expect(buildDebriefReport(filePath, otherPath)).rejects.toThrow(/other\.SRT: .* same track/);
  });
});

test.each(Object.values(RESULT_IMAGE_SIZES))('the result image of %j has nothing from after the last lap', (size) => {
  const log = buildLog();
  const isAfterLaps = (timeMs) => Number(timeMs > RIDE.crossingTimesMs.at(-1) + 20_000);
  const tripLog = offsetColumn(
    offsetColumn(log, 'latitudeDeg', isAfterLaps),
    'speedKmh',
    (timeMs) => 200 * isAfterLaps(timeMs),
  );
  const [image, tripImage] = [log, tripLog].map((eachLog) => {
    const analysis = analyzeLog(eachLog);
    return buildResultImage(
      { analysis, bestLap: analysis.bestLap, trackName: 'Most', dateText: '14 June 2026', speedUnit: 'mph' },
      size,
    );
  });
  expect(tripImage).toEqual(image);
  expect(image.flatMap(({ text }) => text ?? []).join('|')).toMatch(
    /^Most\|14 June 2026\|BEST LAP\|1:15\.\d\d\|TOP SPEED\|13\d mph\|PEAK LEAN\|42°$/,
  );
});
