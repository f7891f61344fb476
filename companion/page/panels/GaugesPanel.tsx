import type { ReactNode } from 'react';

import { GAUGE_LABELS, type GaugeId } from '../../../src/core/graphics/gauges/gauge';
import { SPEED_UNIT_LABELS } from '../../../src/core/telemetry/units';
import { getOrientation } from '../../gauges/gaugeLayers';
import { listAvailableGaugeIds } from '../../gauges/logGauges';
import { updateGaugeSettings, useGaugeSettings } from '../client';
import { Panel, SegmentedControl } from '../controls';
import { getCanvasSize, type PlaybackProps } from '../player/player';

export function GaugesPanel({ log, player, isVertical }: PlaybackProps & { isVertical: boolean }): ReactNode {
  const { gaugeIds, speedUnit, placements } = useGaugeSettings();
  const orientation = getOrientation(getCanvasSize(player.size, isVertical));
  function setGaugeShown(gaugeId: GaugeId, isShown: boolean): void {
    const otherIds = gaugeIds.filter((id) => id !== gaugeId);
    updateGaugeSettings({ gaugeIds: isShown ? [...otherIds, gaugeId] : otherIds });
  }
  const unitControl = (
    <SegmentedControl
      label="Speed unit"
      optionLabels={SPEED_UNIT_LABELS}
      value={speedUnit}
      onChange={(unit) => updateGaugeSettings({ speedUnit: unit })}
    />
  );
  return (
    <Panel title="Gauges" headerControl={unitControl}>
      <div className="checkboxes">
        {listAvailableGaugeIds(log).map((id) => (
          <label key={id}>
            <input
              type="checkbox"
              checked={gaugeIds.includes(id)}
              onChange={(event) => setGaugeShown(id, event.target.checked)}
            />
            {GAUGE_LABELS[id]}
          </label>
        ))}
      </div>
      <p className="secondary">
        Drag a gauge to move it, or its corner to resize it.{' '}
        {Object.keys(placements[orientation]).length > 0 && (
          <button
            className="link"
            onClick={() => updateGaugeSettings({ placements: { ...placements, [orientation]: {} } })}
          >
            Reset
          </button>
        )}
      </p>
    </Panel>
  );
}
