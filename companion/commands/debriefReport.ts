import { buildDebrief, hasReference } from '../../src/core/analysis/debrief';
import {
  describeFinding,
  describeHabit,
  describeLapGap,
  describeLapLosses,
  describeStrength,
  formatLoss,
} from '../../src/core/analysis/debriefText';
import type { AnalyzedLap } from '../../src/core/analysis/findings';
import { analyzeLaps, type SessionAnalysis } from '../../src/core/analysis/sessionAnalysis';
import { runToCompletion } from '../../src/core/runtime/computation';
import { findBestLap, type Lap } from '../../src/core/telemetry/lap';
import { formatLapDuration, formatOptimalLap } from '../../src/core/timing/lapText';
import type { TrackDraft } from '../../src/core/timing/tracks/track';
import { analyzeSessionLaps } from '../compare/lapPair';
import { readSession } from '../files/readSession';

interface Statement {
  turn: number;
  text: string;
}

interface LapReport extends Lap {
  hasReference: boolean;
  /** Null against the session's own laps. */
  gapText: string | null;
  findings: (Statement & { lossMs: number; referenceLap: number })[];
}

interface DebriefReport {
  habits: (Statement & { lapCount: number; meanLossMs: number })[];
  strengths: Statement[];
  laps: LapReport[];
  bestLap: Lap | null;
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
  const session = await readSession(filePath);
  const analysis = analyzeSessionLaps(session);
  if (!session.track || !analysis) throw new Error(`${filePath}: the file has no whole lap of a track`);
  const referenceLaps =
    referencePath === undefined ? undefined : await readReferenceLaps(referencePath, session.track, analysis);
  const debrief = referenceLaps ? runToCompletion(buildDebrief(analysis, referenceLaps)) : analysis.debrief;
  const { habits, strengths, findingsByLap } = debrief;
  return {
    habits: habits.map((habit) => ({
      turn: habit.turn.number,
      lapCount: habit.findings.length,
      meanLossMs: Math.round(habit.meanLossMs),
      text: describeHabit(habit, 'kmh'),
    })),
    strengths: strengths.map((strength) => ({ turn: strength.turn.number, text: describeStrength(strength) })),
    laps: [...findingsByLap].map(([analyzedLap, findings]) => ({
      ...analyzedLap.lap,
      hasReference: hasReference(debrief, analyzedLap),
      gapText: referenceLaps ? describeLapGap(analyzedLap.lap, referenceLaps[0].lap, findings) : null,
      findings: findings.map((finding) => ({
        turn: finding.turn.number,
        lossMs: finding.lossMs,
        referenceLap: finding.referenceLap.lap.index,
        text: describeFinding(finding, 'kmh'),
      })),
    })),
    bestLap: analysis.bestLap,
    optimalLapMs: analysis.optimalLapMs,
  };
}

function formatSection(title: string, statements: readonly Statement[]): string {
  return [title, ...statements.map(({ turn, text }) => `  Turn ${turn}: ${text}`)].join('\n');
}

function formatLapReport({ findings, gapText, ...lap }: LapReport): string {
  const title = `Lap ${lap.index}  ${formatLapDuration(lap)}  ${describeLapLosses(findings, lap.hasReference)}`;
  return formatSection(
    gapText === null ? title : `${title}. ${gapText}`,
    findings.map(({ turn, lossMs, referenceLap, text }) => ({
      turn,
      text: `${formatLoss(lossMs)}${gapText === null ? ` against lap ${referenceLap}` : ''}. ${text}`,
    })),
  );
}

export function formatDebriefReport(report: DebriefReport): string {
  const { habits, strengths, laps, optimalLapMs } = report;
  const hasOptimalLap = optimalLapMs !== null && laps.every(({ gapText }) => gapText === null);
  return [
    formatSection(habits.length > 0 ? 'Habits' : 'No habits', habits),
    ...(strengths.length > 0 ? [formatSection('What went well', strengths)] : []),
    ...laps.map(formatLapReport),
    ...(hasOptimalLap ? [`Optimal lap  ${formatOptimalLap(report)}`] : []),
  ].join('\n\n');
}
