import { runIsolated, type Logger } from '../../runtime/logger';
import type { ReadonlyStore } from '../../runtime/store';
import type { Unsubscribe } from '../../runtime/subscription';
import { findBestLap, type Lap, type LapKind } from '../../telemetry/lap';
import type { LapTimer } from '../lapTimer';
import type { TimingSettings } from '../timingSettings';

export interface Speech {
  /** Speaks English text on the current audio output, such as a helmet intercom, after any earlier text. */
  speakText: (text: string, onError?: (error: unknown) => void) => void;
}

const UNTIMED_ANNOUNCEMENTS: Record<Exclude<LapKind, 'timed'>, string> = {
  out: 'Out lap',
  in: 'In lap',
  pit: 'Pit lap',
  gpsGap: 'No time. GPS lost',
  poorGps: 'No time. Poor GPS',
  partial: 'Short lap',
  excluded: 'Excluded lap',
  standing: 'Opening lap',
  otherTrack: 'Other layout',
};

/** In the spoken form of a lap time. Speech engines read "1:05.3" as a time of day. */
function formatSpokenTime(durationMs: number): string {
  const tenths = Math.round(durationMs / 100);
  const [minutes, seconds] = [Math.floor(tenths / 600), (tenths % 600) / 10];
  return minutes === 0 ? seconds.toFixed(1) : `${minutes}, ${seconds < 10 ? 'oh ' : ''}${seconds.toFixed(1)}`;
}

export function formatAnnouncement(lap: Lap, previousBestLap: Lap | null): string {
  if (lap.kind !== 'timed') return UNTIMED_ANNOUNCEMENTS[lap.kind];
  const timeText = formatSpokenTime(lap.durationMs);
  if (previousBestLap === null) return timeText;
  const gapMs = lap.durationMs - previousBestLap.durationMs;
  return `${timeText}, ${gapMs < 0 ? 'best lap' : `plus ${(gapMs / 1000).toFixed(1)}`}`;
}

interface AnnouncerDependencies {
  speech: Speech;
  lapTimer: LapTimer;
  settings: ReadonlyStore<TimingSettings>;
  logger: Logger;
}

export function announceLaps({ speech, lapTimer, settings, logger }: AnnouncerDependencies): Unsubscribe {
  return lapTimer.onLapClosed((lap) => {
    if (!settings.getState().isVoiceEnabled) return;
    const previousBestLap = findBestLap(lapTimer.store.getState().laps.slice(0, -1));
    runIsolated(logger, `Announcing lap ${lap.index}`, () =>
      speech.speakText(formatAnnouncement(lap, previousBestLap), (error) => logger.error('Speech failed', error)),
    );
  });
}
