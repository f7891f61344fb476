import type { ReactNode } from 'react';

import { TIMING_METHODS, type TimingMethod } from '../../core/telemetry/lapEdits';
import type { SessionLaps } from '../../core/timing/deriveLaps';
import type { Session } from '../../core/recording/session';
import { AppText } from '../components/AppText';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

/** Offers each way in which the session was timed, when they give different lap times. */
export function TimingMethodSection({ session, timing }: { session: Session; timing: SessionLaps }): ReactNode {
  const { sessionLibrary } = useServices();
  const runAction = useRunAction();
  const { method, lapsByMethod } = timing;
  const labels = { gps: 'GPS', pressed: 'Buttons', file: session.origin === 'imported' ? 'The file' : 'As saved' };
  const formatTimes = (name: TimingMethod): string | undefined =>
    lapsByMethod[name]?.map(({ durationMs }) => durationMs).join();
  if (method === null) return null;
  const methods = TIMING_METHODS.filter(
    (name) => name === method || (name in lapsByMethod && formatTimes(name) !== formatTimes(method)),
  );
  if (methods.length < 2) return null;
  return (
    <Section title="Timing">
      <SegmentedControl
        label="Lap times from"
        options={Object.fromEntries(methods.map((name) => [name, labels[name]]))}
        value={method}
        onChange={(name) => void runAction(() => sessionLibrary.setTimingMethod(session.id, name))}
      />
      <AppText variant="caption">Every set of times is kept, so you can switch back.</AppText>
    </Section>
  );
}
