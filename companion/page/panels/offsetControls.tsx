import { useState, type ReactNode } from 'react';

import type { TimeMapping } from '../../align/timeMapping';
import type { PlaybackProps } from '../player/player';

interface OffsetProps extends PlaybackProps {
  onChange: (mapping: TimeMapping) => void;
}

/** Sets the offset from the frame on screen, for footage without the Sync screen. */
export function LapStartControl({ log, player, onChange }: OffsetProps): ReactNode {
  const [telemetryMs, setTelemetryMs] = useState(log.laps.at(0)?.startMs ?? 0);
  return (
    <>
      <p className="secondary">To sync by hand, pause the video at a moment from this list.</p>
      <div className="row">
        <select
          className="fill"
          aria-label="Moment"
          value={telemetryMs}
          onChange={(event) => setTelemetryMs(Number(event.target.value))}
        >
          {log.laps.map(({ index, startMs }) => (
            <option key={index} value={startMs}>
              Start of lap {index}
            </option>
          ))}
          <option value={0}>REC is pressed</option>
        </select>
        <button onClick={() => onChange({ offsetMs: telemetryMs - player.store.getState().timeMs, driftPpm: 0 })}>
          Sync to this frame
        </button>
      </div>
    </>
  );
}

export function OffsetControl({ player, mapping, onChange }: OffsetProps): ReactNode {
  const offsetText = mapping === null ? '' : (mapping.offsetMs / 1000).toFixed(3);

  function adjustOffset(frameCount: number): void {
    if (mapping !== null)
      onChange({ ...mapping, offsetMs: mapping.offsetMs + (frameCount * 1000) / player.frameRateHz });
  }

  function commitOffset(input: HTMLInputElement): void {
    if (Number.isNaN(input.valueAsNumber)) input.value = offsetText;
    if (input.value !== offsetText)
      onChange({ offsetMs: input.valueAsNumber * 1000, driftPpm: mapping?.driftPpm ?? 0 });
  }

  return (
    <div className="row">
      <button
        className="quiet"
        title="Show the gauges one frame later"
        disabled={mapping === null}
        onClick={() => adjustOffset(-1)}
      >
        −1 frame
      </button>
      <label className="field fill" title="The time in the session at which the video starts">
        Offset
        <input
          key={offsetText}
          type="number"
          step="any"
          defaultValue={offsetText}
          onBlur={(event) => commitOffset(event.currentTarget)}
          onKeyDown={(event) => event.key === 'Enter' && commitOffset(event.currentTarget)}
        />
        s
      </label>
      <button
        className="quiet"
        title="Show the gauges one frame earlier"
        disabled={mapping === null}
        onClick={() => adjustOffset(1)}
      >
        +1 frame
      </button>
    </div>
  );
}
