import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { findBestLap, type Lap } from '../../../src/core/telemetry/lap';
import { formatLapDuration, getLapNote } from '../../../src/core/timing/lapText';
import { findFilmedRange } from '../../render/renderRange';
import { roundUpToFrame } from '../../video/timeRange';
import type { PlaybackProps } from './player';

function LapButton({ lap, log, player, mapping }: PlaybackProps & { lap: Lap }): ReactNode {
  const range = mapping && findFilmedRange(lap, player, mapping);
  const bestLap = findBestLap(log.laps);
  const isCurrent = useStore(
    player.store,
    ({ timeMs }) => range !== null && timeMs >= range.startMs && timeMs < range.startMs + range.durationMs,
  );
  const notes = [getLapNote(lap, bestLap), mapping !== null && range === null ? 'No video' : ''];
  return (
    <button
      className={lap === bestLap ? 'quiet lap best' : 'quiet lap'}
      aria-current={isCurrent}
      disabled={range === null}
      onClick={() => range && player.seekTo(roundUpToFrame(range.startMs, player.frameRateHz))}
    >
      <span>{[`Lap ${lap.index}`, ...notes].filter(Boolean).join(' · ')}</span>{' '}
      <strong>{formatLapDuration(lap)}</strong>
    </button>
  );
}

export function LapList(props: PlaybackProps): ReactNode {
  if (props.log.laps.length === 0) return <p className="secondary">This session has no complete lap.</p>;
  return (
    <nav aria-label="Laps" className="laps">
      {props.log.laps.map((lap) => (
        <LapButton key={lap.index} lap={lap} {...props} />
      ))}
    </nav>
  );
}
