import type { ReactNode } from 'react';

import { ABSENT_TEXT, formatRunningTime } from '../../core/telemetry/formatting';
import { selectGpsQuality } from '../../core/timing/live/gpsQuality';
import { useLiveSample, useLiveStore } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';
import { DeltaPanel } from './DeltaPanel';
import { TimingHint } from './TimingHint';

const GPS_PROBLEM_TEXTS = { noFix: 'No GPS', poor: 'Poor GPS', good: null };

export function LiveDelta(): ReactNode {
  const { liveDeltaStore } = useServices();
  // Read at each tick, so that a 25 Hz receiver does not render more often than the other instruments.
  const { deltaMs, predictedLapMs } = useLiveSample(liveDeltaStore.getState);
  const reference = useLiveStore(liveDeltaStore, (state) => state.reference);
  const gpsProblem = GPS_PROBLEM_TEXTS[useLiveSample(selectGpsQuality)];
  if (reference === null && gpsProblem === null)
    return <TimingHint text="The delta appears after your first timed lap." />;
  return (
    <DeltaPanel
      deltaMs={deltaMs}
      noteLabel={reference === 'allTime' ? 'Predicted · vs personal best' : 'Predicted'}
      noteText={gpsProblem ?? (predictedLapMs === null ? ABSENT_TEXT : formatRunningTime(predictedLapMs + 50))}
      noteColor={gpsProblem === null ? 'text' : 'warning'}
    />
  );
}
