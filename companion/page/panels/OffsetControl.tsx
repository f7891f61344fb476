import type { ReactNode } from 'react';

import type { TimeMapping } from '../../align/timeMapping';
import type { PlaybackProps } from '../player/player';

interface OffsetProps extends PlaybackProps {
  onChange: (mapping: TimeMapping) => void;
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
          onKeyDown={(event) => event.key === 'Enter' && event.currentTarget.blur()}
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
