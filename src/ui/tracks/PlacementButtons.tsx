import type { ReactNode } from 'react';

import { formatDistance } from '../../core/telemetry/formatting';
import { measureDistanceM } from '../../core/telemetry/geodesy';
import type { GatePlacement } from '../../core/telemetry/lap';
import { METERS_PER_FOOT } from '../../core/telemetry/units';
import type { LapPath } from '../../core/timing/paths/lapPath';
import { MAX_LINE_OFFSET_M } from '../../core/timing/paths/pathMatcher';
import { snapToPath } from '../../core/timing/tracks/trackEdits';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { showErrorToast } from '../components/toasts';
import { useUnits } from '../hooks/useUnits';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';

const STEPS_M = { kmh: 10, mph: 30 * METERS_PER_FOOT };

interface PlacementProps {
  path: LapPath;
  onChange: (placement: GatePlacement) => void;
}

export function StepButtons({ path, placement, onChange }: PlacementProps & { placement: GatePlacement }): ReactNode {
  const { speedUnit } = useUnits();
  const stepM = STEPS_M[speedUnit];
  const stepText = formatDistance(stepM, speedUnit);
  return (
    <ButtonRow>
      <Button label={`${stepText} earlier`} onPress={() => onChange(snapToPath(path, placement, -stepM))} />
      <Button label={`${stepText} later`} onPress={() => onChange(snapToPath(path, placement, stepM))} />
    </ButtonRow>
  );
}

export function MyPositionButton({ path, onChange }: PlacementProps): ReactNode {
  const { sampler, sensorReferences } = useServices();
  useWhileVisible(sensorReferences.acquire);

  function moveToRider(): void {
    const { fix } = sampler.displayStore.getState().values;
    if (fix === null) return showErrorToast('No GPS fix yet. Stand in the open and try again.');
    const placement = snapToPath(path, { ...fix, headingDeg: NaN });
    if (measureDistanceM(fix, placement) <= MAX_LINE_OFFSET_M) onChange(placement);
    else showErrorToast('You are too far from the track. Stand level with the line.');
  }

  return <Button icon="my-location" label="Use my position" onPress={moveToRider} />;
}
