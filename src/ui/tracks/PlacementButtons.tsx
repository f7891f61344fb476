import type { ReactNode } from 'react';

import { formatDistance } from '../../core/telemetry/formatting';
import { measureDistanceM } from '../../core/telemetry/geodesy';
import type { GatePlacement } from '../../core/telemetry/lap';
import type { LapPath } from '../../core/timing/paths/lapPath';
import { MAX_LINE_OFFSET_M } from '../../core/timing/paths/pathMatcher';
import { snapToPath } from '../../core/timing/tracks/trackEdits';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { showErrorToast } from '../components/toasts';
import { useUnits } from '../hooks/useUnits';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';

const STEP_M = 10;

interface PlacementProps {
  path: LapPath;
  onChange: (placement: GatePlacement) => void;
}

export function StepButtons({ path, placement, onChange }: PlacementProps & { placement: GatePlacement }): ReactNode {
  const stepText = formatDistance(STEP_M, useUnits().speedUnit);
  return (
    <ButtonRow>
      <Button label={`${stepText} earlier`} onPress={() => onChange(snapToPath(path, placement, -STEP_M))} />
      <Button label={`${stepText} later`} onPress={() => onChange(snapToPath(path, placement, STEP_M))} />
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
