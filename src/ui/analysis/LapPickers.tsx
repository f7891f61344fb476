import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import type { Session } from '../../core/recording/session';
import { formatSessionDate, hasDefaultName } from '../../core/season/sessionDays';
import { findBestLap, type Lap } from '../../core/telemetry/lap';
import { formatLapDuration } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { Section } from '../components/Section';
import { OptionRow } from '../sessions/OptionRow';
import { BestLapText } from '../sessions/SessionSummary';
import { useSessionLaps } from '../sessions/useRouteSession';
import { LapOptions } from './LapOptions';
import type { LapSelection, ReferenceChoice } from './useLapSelection';
import type { ReferenceOptions } from './useReferenceOptions';

const PAGE_SIZE = 10;

const formatShortDate = (session: Session): string => formatSessionDate(session, 'd MMM yyyy, HH:mm');

function SessionLapOptions({ session, onSelect }: { session: Session; onSelect: (lap: Lap) => void }): ReactNode {
  const laps = useSessionLaps(session.id);
  return <LapOptions laps={laps} bestLap={findBestLap(laps)} onSelect={onSelect} />;
}

export interface PickerProps {
  session: Session;
  analysis: SessionAnalysis;
  selection: LapSelection;
  options: ReferenceOptions;
  /** The debrief can be of all laps; the other tabs show one. */
  isDebrief: boolean;
  onClose: () => void;
}

export function LapPicker({ analysis, selection, isDebrief, onClose }: PickerProps): ReactNode {
  function selectLap(lap: Lap | null): void {
    selection.selectLap(lap);
    onClose();
  }
  const checkedLap = (isDebrief ? selection.chosenLap : selection.selected)?.lap;
  return (
    <Dialog title="Choose a lap" onDismiss={onClose} buttons={<Button label="Cancel" onPress={onClose} />}>
      <View>
        {isDebrief && (
          <OptionRow title="All laps" isChecked={checkedLap === undefined} onPress={() => selectLap(null)} />
        )}
        <LapOptions
          laps={analysis.laps.map(({ lap }) => lap)}
          bestLap={analysis.bestLap}
          checkedLap={checkedLap}
          onSelect={selectLap}
        />
      </View>
    </Dialog>
  );
}

export function ReferencePicker({ session, selection, options, onClose }: PickerProps): ReactNode {
  const { day, personalBest, friends, otherSessions } = options;
  const [openSession, setOpenSession] = useState<Session | null>(null);
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  function selectReference(choice: ReferenceChoice | null): void {
    selection.selectReference(choice);
    onClose();
  }
  function getSessionName(other: Session): string {
    if (other.id === session.id) return 'This session';
    return other.riderName ?? (hasDefaultName(other) ? formatShortDate(other) : other.name);
  }
  if (openSession !== null) {
    const name = getSessionName(openSession);
    return (
      <Dialog
        title={name}
        onDismiss={() => setOpenSession(null)}
        buttons={
          <ButtonRow>
            <Button label="Other sessions" onPress={() => setOpenSession(null)} />
            <Button label="Cancel" onPress={onClose} />
          </ButtonRow>
        }
      >
        <SessionLapOptions
          session={openSession}
          onSelect={({ index }) => selectReference({ name, sessionIds: [openSession.id], lapIndex: index })}
        />
      </Dialog>
    );
  }
  const isChosen = ({ sessionIds, lapIndex }: ReferenceChoice): boolean =>
    selection.choice?.lapIndex === lapIndex && selection.choice.sessionIds.join() === sessionIds.join();
  return (
    <Dialog title="Compare against" onDismiss={onClose} buttons={<Button label="Cancel" onPress={onClose} />}>
      <View role="radiogroup" aria-label="Reference">
        <OptionRow
          title="This session"
          caption="The best pass through each turn"
          isChecked={selection.choice === null}
          onPress={() => selectReference(null)}
        />
        {[day, personalBest, ...friends].map(
          (option, index) =>
            option && (
              <OptionRow
                key={index}
                caption={option.caption}
                title={option.name}
                isChecked={isChosen(option)}
                onPress={() => selectReference(option)}
              >
                {option.lap && <AppText variant="strong">{formatLapDuration(option.lap)}</AppText>}
              </OptionRow>
            ),
        )}
      </View>
      {friends.length === 0 && (
        <AppText variant="caption">To compare with a friend, import their file on the Sessions screen.</AppText>
      )}
      <Section title="One lap of">
        <View>
          {[session, ...otherSessions.slice(0, maxCount)].map((other) => (
            <OptionRow
              key={other.id}
              title={getSessionName(other)}
              caption={other.note || (getSessionName(other) === formatShortDate(other) ? '' : formatSessionDate(other))}
              onPress={() => setOpenSession(other)}
            >
              <BestLapText sessionId={other.id} color="text" />
            </OptionRow>
          ))}
        </View>
        {otherSessions.length > maxCount && <Button label="Show more" onPress={() => setMaxCount(2 * maxCount)} />}
      </Section>
    </Dialog>
  );
}
