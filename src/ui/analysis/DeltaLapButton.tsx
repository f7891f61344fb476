import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { Session } from '../../core/recording/session';
import { formatSessionDate } from '../../core/season/sessionDays';
import { getLapEndMs, type Lap } from '../../core/telemetry/lap';
import { Button } from '../components/Button';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

/** Makes `lap` the reference of the Console's live delta. */
export function DeltaLapButton({ session, lap, style }: { session: Session; lap: Lap; style?: ViewStyle }): ReactNode {
  const { selectDeltaLap, timingSettings } = useServices();
  const runAction = useRunAction();
  const isSelected = useStore(
    timingSettings.store,
    ({ deltaReference, selectedLap }) =>
      deltaReference === 'selected' &&
      selectedLap?.sessionId === session.id &&
      selectedLap.timeMs >= lap.startMs &&
      selectedLap.timeMs < getLapEndMs(lap),
  );
  const name = `${session.riderName ?? formatSessionDate(session, 'd MMM')}, lap ${lap.index}`;
  const lapName = session.riderName === null ? `lap ${lap.index}` : `${session.riderName}’s lap ${lap.index}`;
  return (
    <Button
      icon={isSelected ? 'check' : 'timer'}
      label={`${isSelected ? 'Chasing' : 'Chase'} ${lapName} on the Console`}
      isDisabled={isSelected}
      onPress={() => runAction(() => selectDeltaLap({ sessionId: session.id, lap, name }))}
      style={style}
    />
  );
}
