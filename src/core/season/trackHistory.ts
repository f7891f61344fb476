import { PALETTE } from '../graphics/palette';
import { findExtent } from '../graphics/pointRange';
import type { ScatterPlot } from '../graphics/scatterPlot';
import type { Session } from '../recording/session';
import { formatDuration } from '../telemetry/formatting';
import type { TrackRepository } from '../timing/tracks/track';
import { buildSessionTitle, formatSessionDate, groupByDay } from './sessionDays';

/** Above and below the lap times, so that the axis always has a whole second. */
const CHART_MARGIN_S = 0.7;

/** A session whose laps count for a personal best. */
export interface PersonalResult extends Pick<
  Session,
  'id' | 'note' | 'startedAt' | 'utcOffsetMin' | 'trackId' | 'vehicleId'
> {
  bestLapMs: number;
  /** The median of its `timed` laps. */
  medianLapMs: number;
}

/** Each list is newest first. Every method throws on a database error. */
export interface SessionHistory {
  listTrackSessions: (trackId: string) => Session[];
  listPersonalResults: (trackId: string) => PersonalResult[];
}

export function findSessionTitle(
  { tracks, sessionHistory }: { tracks: TrackRepository; sessionHistory: SessionHistory },
  session: Session,
): string {
  const track = tracks.findTrack(session.trackId);
  return track ? buildSessionTitle(session, sessionHistory.listTrackSessions(track.id), track.name) : session.name;
}

export interface HistoryDay {
  /** Newest first. */
  sessions: PersonalResult[];
  bestLapMs: number;
  /** The median of the sessions' median laps. */
  medianLapMs: number;
}

/** Newest first. A result without a vehicle counts for each. */
export function listHistoryDays(results: readonly PersonalResult[], vehicleId: string | null): HistoryDay[] {
  const vehicleResults = results.filter((result) => result.vehicleId === null || result.vehicleId === vehicleId);
  return groupByDay(vehicleResults).map((sessions) => ({
    sessions,
    bestLapMs: Math.min(...sessions.map(({ bestLapMs }) => bestLapMs)),
    medianLapMs: sessions.map(({ medianLapMs }) => medianLapMs).sort((a, b) => a - b)[(sessions.length - 1) >> 1],
  }));
}

/** The days are equally spaced, so that an interval of months does not take half of the width. */
export function buildHistoryPlot(newestFirstDays: readonly HistoryDay[]): ScatterPlot {
  const days = [...newestFirstDays].reverse();
  const xValues = days.map((_, index) => index);
  const [medianS, bestS] = (['medianLapMs', 'bestLapMs'] as const).map((field) => days.map((day) => day[field] / 1000));
  const { minValue, maxValue } = findExtent([medianS, bestS]);
  const hasOneYear = days[0].sessions[0].startedAt.slice(0, 4) === newestFirstDays[0].sessions[0].startedAt.slice(0, 4);
  const radius = days.length > 40 ? 1 : 4;
  return {
    xAxis: {
      minValue: -0.5,
      maxValue: days.length - 0.5,
      formatTick: (index) =>
        index in days ? formatSessionDate(days[index].sessions[0], hasOneYear ? 'd MMM' : 'MMM yyyy') : '',
    },
    yAxis: {
      minValue: minValue - CHART_MARGIN_S,
      maxValue: maxValue + CHART_MARGIN_S,
      formatTick: (lapS) => (Number.isInteger(lapS) ? formatDuration(1000 * lapS) : ''),
    },
    series: [
      { xValues, yValues: medianS, color: PALETTE.text, radius, strokeWidth: 1.5 },
      { xValues, yValues: bestS, color: PALETTE.best, radius: radius + 1, strokeWidth: 3 },
    ],
  };
}
