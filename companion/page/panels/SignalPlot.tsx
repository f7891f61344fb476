import { useCallback, useMemo, type ReactNode } from 'react';

import type { DisplayList, DrawCommand, Size } from '../../../src/core/graphics/displayList';
import { PALETTE } from '../../../src/core/graphics/palette';
import { findExtent } from '../../../src/core/graphics/pointRange';
import type { EstimatedLog } from '../../../src/core/telemetry/trajectory';
import type { Alignment } from '../../align/alignment';
import { buildSpeedSignal } from '../../align/matchGps';
import { buildSessionMotion, interpolateSignal, listKnownIndexes, SIGNAL_INTERVAL_MS } from '../../align/signals';
import { Drawing } from '../Drawing';

/** More would not be legible in the panel's width. */
const MAX_SAMPLE_COUNT = 2000;

interface SignalPlotProps {
  log: EstimatedLog;
  signal: NonNullable<Alignment['signal']>;
  offsetMs: number;
}

/** Each trace fills the height, because the two have different units. */
function buildTrace(values: number[], { width, height }: Size, color: string, strokeWidth: number): DrawCommand {
  const { minValue, maxValue } = findExtent([values]);
  const points = values.flatMap((value, index) =>
    Number.isNaN(value)
      ? []
      : [(width * index) / values.length, 3 + ((height - 6) * (maxValue - value)) / (maxValue - minValue || 1)],
  );
  return { kind: 'polyline', points, color, strokeWidth };
}

/** What was measured in the video, over the same quantity in the session at `offsetMs`. */
export function SignalPlot({ log, signal: { kind, values }, offsetMs }: SignalPlotProps): ReactNode {
  const sessionValues = useMemo(
    () => (kind === 'speed' ? buildSpeedSignal(log) : buildSessionMotion(log).yawRateRad),
    [log, kind],
  );
  const buildPlot = useCallback(
    (size: Size): DisplayList => {
      const knownIndexes = listKnownIndexes(values);
      const indexes = knownIndexes
        .slice(Math.max(0, knownIndexes.length - MAX_SAMPLE_COUNT) / 2)
        .slice(0, MAX_SAMPLE_COUNT);
      return [
        buildTrace(
          indexes.map((index) => interpolateSignal(sessionValues, index + offsetMs / SIGNAL_INTERVAL_MS)),
          size,
          PALETTE.reference,
          3,
        ),
        buildTrace(
          indexes.map((index) => values[index]),
          size,
          PALETTE.text,
          1.25,
        ),
      ];
    },
    [values, sessionValues, offsetMs],
  );
  const quantity = kind === 'speed' ? 'Speed' : 'Turning';
  return (
    <div>
      <Drawing className="plot" label={`${quantity} in the video and in the session`} buildDisplayList={buildPlot} />
      <p>
        {quantity} in the video <span className="reference">and in the session</span>
      </p>
    </div>
  );
}
