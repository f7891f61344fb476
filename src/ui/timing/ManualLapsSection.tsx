import { useState, type ReactNode } from 'react';

import type { Session } from '../../core/recording/session';
import { formatLapTime } from '../../core/telemetry/formatting';
import type { Lap } from '../../core/telemetry/lap';
import type { TelemetryLog } from '../../core/telemetry/telemetryLog';
import { isManualLap } from '../../core/timing/tracks/lapRevision';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Section } from '../components/Section';
import { showErrorToast, showToast } from '../components/toasts';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

interface ManualLapsSectionProps {
  session: Session;
  laps: readonly Lap[];
  log: TelemetryLog;
}

/** Switches a session in which START was pressed between the pressed laps and laps timed from its positions. */
export function ManualLapsSection({ session, laps, log }: ManualLapsSectionProps): ReactNode {
  const { sessionTiming } = useServices();
  const runAction = useRunAction();
  const [isBusy, setIsBusy] = useState(false);
  // `log` is as old as the screen, but a switch only moves laps between these two lists.
  const manualLaps = [...log.laps.filter(isManualLap), ...(log.replacedLaps ?? [])];
  const isUntimed = laps.length === 0 && session.trackId !== null;
  if (manualLaps.length === 0 && !isUntimed) return null;

  async function changeTiming(action: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    await runAction(action);
    setIsBusy(false);
  }

  async function timeFromPositions(): Promise<void> {
    if (await sessionTiming.timeFromPositions(session.id)) showToast('Laps timed by GPS');
    else showErrorToast('The GPS positions show no whole lap.');
  }

  return (
    <Section title="Timing">
      {isUntimed || laps.some(isManualLap) ? (
        <>
          <AppText>
            This session was timed by hand. You can time it by GPS instead; the laps that you pressed are kept.
          </AppText>
          <Button label="Time by GPS" isDisabled={isBusy} onPress={() => changeTiming(timeFromPositions)} />
        </>
      ) : (
        <>
          <AppText>
            Timed by GPS. You pressed: {manualLaps.map(({ durationMs }) => formatLapTime(durationMs)).join(', ')}.
          </AppText>
          <Button
            label="Use my pressed laps"
            isDisabled={isBusy}
            onPress={() => changeTiming(() => sessionTiming.restoreManualLaps(session.id))}
          />
        </>
      )}
    </Section>
  );
}
