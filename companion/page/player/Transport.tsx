import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { formatDuration, formatLapTime } from '../../../src/core/telemetry/formatting';
import { findBestLap } from '../../../src/core/telemetry/lap';
import { findFilmedRange } from '../../render/renderRange';
import { Icon } from '../controls';
import type { PlaybackProps, Player } from './player';

const SHIFT_STEP_MS = 1000;

function togglePlayback({ store, durationMs, frameRateHz, seekTo, setPlaying }: Player): void {
  const { isPlaying, timeMs } = store.getState();
  if (!isPlaying && timeMs > durationMs - 2000 / frameRateHz) seekTo(0);
  setPlaying(!isPlaying);
}

function stepFrames({ store, frameRateHz, seekTo, setPlaying }: Player, frameCount: number): void {
  setPlaying(false);
  seekTo(store.getState().timeMs + (frameCount * 1000) / frameRateHz);
}

/** Space plays and pauses. An arrow key steps by a frame, or by a second with Shift. */
function handleShortcut(player: Player, event: KeyboardEvent): void {
  const target = event.target as Element;
  const direction = Number(event.key === 'ArrowRight') - Number(event.key === 'ArrowLeft');
  const isToggle = event.key === ' ' && !target.matches('button, summary');
  const isForControl = target.closest('dialog, select, input:not([type=range])') !== null;
  if (isForControl || event.defaultPrevented || event.altKey || event.metaKey || (direction === 0 && !isToggle)) return;
  event.preventDefault();
  if (isToggle) togglePlayback(player);
  else if (event.shiftKey) player.seekTo(player.store.getState().timeMs + direction * SHIFT_STEP_MS);
  else stepFrames(player, direction);
}

function LapMarks({ log, player, mapping }: PlaybackProps): ReactNode {
  const bestLap = findBestLap(log.laps);
  const formatPercent = (timeMs: number): string => `${(100 * timeMs) / player.durationMs}%`;
  return log.laps.map((lap) => {
    const range = mapping && findFilmedRange(lap, player, mapping);
    if (range === null) return null;
    const style = { left: formatPercent(range.startMs), width: formatPercent(range.durationMs) };
    return (
      <span key={lap.index} aria-hidden className={lap === bestLap ? 'lap-mark best' : 'lap-mark'} style={style}>
        {lap.index} {lap === bestLap && 'Best'}
      </span>
    );
  });
}

function Timeline({ player, children }: { player: Player; children: ReactNode }): ReactNode {
  const timeMs = useStore(player.store, (state) => state.timeMs);
  return (
    <>
      <div className="timeline">
        {children}
        <input
          type="range"
          aria-label="Position"
          aria-valuetext={formatDuration(timeMs)}
          max={player.durationMs}
          value={timeMs}
          onChange={(event) => player.seekTo(event.target.valueAsNumber)}
        />
      </div>
      <p className="clock">
        <span role="timer">{formatLapTime(timeMs)}</span>{' '}
        <span className="secondary">/ {formatDuration(player.durationMs)}</span>
      </p>
    </>
  );
}

export function Transport(props: PlaybackProps): ReactNode {
  const { player } = props;
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  useEffect(() => {
    const handleKeyDown = (event: KeyboardEvent): void => handleShortcut(player, event);
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [player]);
  return (
    <div className="row wrapping">
      <button aria-label={isPlaying ? 'Pause' : 'Play'} onClick={() => togglePlayback(player)}>
        <Icon name={isPlaying ? 'pause' : 'play'} />
      </button>
      <button
        className="quiet"
        aria-label="Previous frame"
        title="Previous frame"
        onClick={() => stepFrames(player, -1)}
      >
        <Icon name="previous" />
      </button>
      <button className="quiet" aria-label="Next frame" title="Next frame" onClick={() => stepFrames(player, 1)}>
        <Icon name="next" />
      </button>
      <Timeline player={player}>
        <LapMarks {...props} />
      </Timeline>
    </div>
  );
}
