import { useState, type ReactNode } from 'react';

import { listGateMarkers, type TrackMarker } from '../../core/graphics/gateMarker';
import type { GeoPoint } from '../../core/telemetry/geodesy';
import type { GatePlacement } from '../../core/telemetry/lap';
import type { LapPath } from '../../core/timing/paths/lapPath';
import type { TrackGates } from '../../core/timing/tracks/track';
import { snapToPath } from '../../core/timing/tracks/trackEdits';
import { AppText } from '../components/AppText';
import { SegmentedControl } from '../components/SegmentedControl';
import { SwitchRow } from '../components/SwitchRow';
import { MyPositionButton, StepButtons } from './PlacementButtons';

const LINE_OPTIONS = { gate: 'Start', finishGate: 'Finish' };
/** Of the path's length, from the start. */
const DEFAULT_FINISH_FRACTION = 0.4;

/** One tab of an editor. */
export interface Editing {
  markers: TrackMarker[];
  handleTouch: (point: GeoPoint) => void;
  controls: ReactNode;
}

export function useLineEditing(
  path: LapPath,
  gates: TrackGates,
  canBeLoop: boolean,
  onChange: (patch: Partial<TrackGates>) => void,
): Editing {
  const { gate, finishGate } = gates;
  const [selectedLine, setSelectedLine] = useState<keyof typeof LINE_OPTIONS>('gate');
  const line = finishGate === null ? 'gate' : selectedLine;
  const moveLine = (placement: GatePlacement): void => onChange({ [line]: placement });

  function setPointToPoint(isOn: boolean): void {
    onChange({
      finishGate: isOn ? snapToPath(path, gate, DEFAULT_FINISH_FRACTION * path.lengthM) : null,
      isStandingStart: false,
    });
    setSelectedLine('finishGate');
  }

  return {
    markers: listGateMarkers(gates),
    handleTouch: (point) => moveLine(snapToPath(path, point)),
    controls: (
      <>
        {finishGate !== null && (
          <SegmentedControl
            label="Line to move"
            isLabelHidden
            options={LINE_OPTIONS}
            value={line}
            onChange={setSelectedLine}
          />
        )}
        <AppText variant="caption">Tap or drag on the track to place the line.</AppText>
        <StepButtons path={path} placement={gates[line] ?? gate} onChange={moveLine} />
        <MyPositionButton path={path} onChange={moveLine} />
        {canBeLoop && (
          <SwitchRow
            label="Separate finish"
            description="For a hill climb or a sprint"
            isOn={finishGate !== null}
            onChange={setPointToPoint}
          />
        )}
      </>
    ),
  };
}
