import type { ReactNode } from 'react';

import { GAUGE_LABELS, type GaugeId } from '../../../src/core/graphics/gauges/gauge';
import type { TelemetryLog } from '../../../src/core/telemetry/telemetryLog';
import { SPEED_UNIT_LABELS } from '../../../src/core/telemetry/units';
import { listAvailableGaugeIds, type GaugeChoice } from '../../gauges/logGauges';
import { Panel, SegmentedControl } from '../controls';

interface GaugesPanelProps {
  log: TelemetryLog;
  choice: GaugeChoice;
  onChange: (choice: GaugeChoice) => void;
}

export function GaugesPanel({ log, choice, onChange }: GaugesPanelProps): ReactNode {
  function setGaugeShown(gaugeId: GaugeId, isShown: boolean): void {
    const otherIds = choice.gaugeIds.filter((id) => id !== gaugeId);
    onChange({ ...choice, gaugeIds: isShown ? [...otherIds, gaugeId] : otherIds });
  }
  const unitControl = (
    <SegmentedControl
      label="Speed unit"
      optionLabels={SPEED_UNIT_LABELS}
      value={choice.speedUnit}
      onChange={(speedUnit) => onChange({ ...choice, speedUnit })}
    />
  );
  return (
    <Panel title="Gauges" headerControl={unitControl}>
      <div className="checkboxes">
        {listAvailableGaugeIds(log).map((id) => (
          <label key={id}>
            <input
              type="checkbox"
              checked={choice.gaugeIds.includes(id)}
              onChange={(event) => setGaugeShown(id, event.target.checked)}
            />
            {GAUGE_LABELS[id]}
          </label>
        ))}
      </div>
    </Panel>
  );
}
