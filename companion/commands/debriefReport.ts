import { buildDebrief } from '../../src/core/analysis/debrief';
import {
  describeFinding,
  describeHabit,
  describeLapLosses,
  describeStrength,
  formatLoss,
} from '../../src/core/analysis/debriefText';
import type { AnalyzedLap } from '../../src/core/analysis/findings';
import { analyzeLaps, analyzeSession, type SessionAnalysis } from '../../src/core/analysis/sessionAnalysis';
import { runToCompletion } from '../../src/core/runtime/computation';
import { formatLapTime } from '../../src/core/telemetry/formatting';
import { findBestLap, type Lap } from '../../src/core/telemetry/lap';
import { formatLapDuration } from '../../src/core/timing/lapText';
import type { TrackDraft } from '../../src/core/timing/tracks/track';
import { readSession } from '../files/readSession';

interface Statement {
  turn: number;
  text: string;
}

interface DebriefReport {
  habits: (Statement & { lapCount: number; meanLossMs: number })[];
  strengths: Statement[];
  laps: (Lap & { hasReference: boolean; findings: (Statement & { lossMs: number; referenceLap: number })[] })[];
  optimalLapMs: number | null;
}

async function readReferenceLaps(
  filePath: string,
  track: TrackDraft,
  { grid }: SessionAnalysis,
): Promise<AnalyzedLap[]> {
  const { log } = await readSession(filePath, [{ ...track, id: 'session', name: 'Session' }]);
  const bestLap = findBestLap(log.laps);
  const laps = runToCompletion(analyzeLaps(grid, log, bestLap ? [bestLap] : []));
  if (laps.length === 0)
    throw new Error(`${filePath}: the file has no timed lap of the same track in the same direction`);
  return laps;
}

export async function buildDebriefReport(filePath: string, referencePath?: string): Promise<DebriefReport> {
  const { log, track } = await readSession(filePath);
  const analysis = track && runToCompletion(analyzeSession(log, track, log.laps));
  if (!track || !analysis) throw new Error(`${filePath}: the file has no whole lap of a track`);
  const referenceLaps =
    referencePath === undefined ? undefined : await readReferenceLaps(referencePath, track, analysis);
  const { habits, strengths, findingsByLap } = buildDebrief(analysis, referenceLaps);
  return {
    habits: habits.map((habit) => ({
      turn: habit.turn.number,
      lapCount: habit.findings.length,
      meanLossMs: Math.round(habit.meanLossMs),
      text: describeHabit(habit, 'kmh'),
    })),
    strengths: strengths.map((strength) => ({ turn: strength.turn.number, text: describeStrength(strength) })),
    laps: [...findingsByLap].map(([{ lap }, findings]) => ({
      ...lap,
      hasReference:
        referenceLaps !== undefined || analysis.laps.some((other) => other.lap !== lap && other.lap.kind === 'timed'),
      findings: findings.map((finding) => ({
        turn: finding.turn.number,
        lossMs: finding.lossMs,
        referenceLap: finding.referenceLap.lap.index,
        text: describeFinding(finding, 'kmh'),
      })),
    })),
    optimalLapMs: analysis.optimalLapMs,
  };
}

export function formatDebriefReport({ habits, strengths, laps, optimalLapMs }: DebriefReport): string {
  const formatSection = (title: string, statements: readonly Statement[]): string =>
    [title, ...statements.map(({ turn, text }) => `  Turn ${turn}: ${text}`)].join('\n');
  return [
    formatSection(habits.length > 0 ? 'Habits' : 'No habits', habits),
    ...(strengths.length > 0 ? [formatSection('What went well', strengths)] : []),
    ...laps.map((lap) =>
      formatSection(
        `Lap ${lap.index}  ${formatLapDuration(lap)}  ${describeLapLosses(lap.findings, lap.hasReference)}`,
        lap.findings.map(({ turn, lossMs, text }) => ({ turn, text: `${formatLoss(lossMs)}. ${text}` })),
      ),
    ),
    ...(optimalLapMs === null ? [] : [`Optimal lap  ${formatLapTime(optimalLapMs)}`]),
  ].join('\n\n');
}
