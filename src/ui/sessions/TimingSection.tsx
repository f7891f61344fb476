import type { ReactNode } from 'react';

import { TIMING_METHODS, type TimingMethod } from '../../core/telemetry/lapEdits';
import type { SessionLaps } from '../../core/timing/deriveLaps';
import { formatUncertainty, isLapUncertain } from '../../core/timing/lapText';
import { hasPoorReception } from '../../core/trajectory/gpsQuality';
import { AppText } from '../components/AppText';
import { ProblemPanel } from '../components/ProblemPanel';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';
import type { SessionViewProps } from './sessionView';

/** The method in use, and each other one that gives different lap times. */
function listDistinctMethods({ method, lapsByMethod }: SessionLaps): TimingMethod[] {
  const formatTimes = (name: TimingMethod): string | undefined =>
    lapsByMethod[name]?.map(({ durationMs }) => durationMs).join();
  if (method === null) return [];
  return TIMING_METHODS.filter(
    (name) => name === method || (name in lapsByMethod && formatTimes(name) !== formatTimes(method)),
  );
}

/** Where the lap times come from, and how exact they are. */
export function TimingSection({ session, laps, log, timing }: SessionViewProps): ReactNode {
  const { sessionLibrary } = useServices();
  const runAction = useRunAction();
  const methods = timing === null ? [] : listDistinctMethods(timing);
  const labels = { gps: 'GPS', pressed: 'Buttons', file: session.origin === 'imported' ? 'The file' : 'As saved' };
  const uncertaintiesMs = laps.flatMap(({ kind, uncertaintyMs }) => (kind === 'timed' ? (uncertaintyMs ?? []) : []));
  const medianMs = uncertaintiesMs.sort((first, second) => first - second).at(uncertaintiesMs.length >> 1);
  const isPoor = log !== null && hasPoorReception(log);
  if (methods.length < 2 && medianMs === undefined && !isPoor) return null;
  return (
    <Section title="Timing">
      {timing?.method && methods.length > 1 && (
        <SegmentedControl
          label="Lap times from"
          options={Object.fromEntries(methods.map((name) => [name, labels[name]]))}
          value={timing.method}
          onChange={(name) => void runAction(() => sessionLibrary.setTimingMethod(session.id, name))}
        />
      )}
      {medianMs !== undefined && (
        <AppText variant="caption">
          A typical time here is right to {formatUncertainty(medianMs)}.
          {laps.some(isLapUncertain) && ' One marked ~ can be out by more than 0.3\u00a0s.'}
        </AppText>
      )}
      {isPoor && (
        <ProblemPanel
          title="GPS was poor in this session"
          advice="Mount the phone where it sees the whole sky, turn off battery saving, and open Trackside a minute before you ride. For the best times, pair an external GPS under Devices."
        />
      )}
    </Section>
  );
}
