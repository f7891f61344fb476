import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import type { Session } from '../../core/recording/session';
import { ABSENT_TEXT, formatLapTime } from '../../core/telemetry/formatting';
import { findBestLap, type Lap } from '../../core/telemetry/lap';
import { formatLapDuration, LAP_KIND_LABELS } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { Icon } from '../components/Icon';
import { SegmentedControl } from '../components/SegmentedControl';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { formatSessionDate } from '../sessions/sessionText';
import { ListRow } from './ListRow';
import type { LapSelection } from './useLapSelection';
import { usePersonalBest, type SessionLap } from './usePersonalBest';

const PAGE_SIZE = 10;
const SOURCE_LABELS = { own: 'This session', other: 'Others' };

interface LapOptionsProps {
  laps: readonly Lap[];
  bestLap: Lap | null;
  checkedLap?: Lap;
  onSelect: (lap: Lap) => void;
}

function LapOptions({ laps, bestLap, checkedLap, onSelect }: LapOptionsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Laps">
      {laps.map((lap) => (
        <ListRow key={lap.index} role="radio" aria-checked={lap === checkedLap} onPress={() => onSelect(lap)}>
          <AppText variant="strong" color="secondaryText" style={styles.lapName}>
            Lap {lap.index}
          </AppText>
          <AppText variant="strong" color={lap === bestLap ? 'best' : 'text'}>
            {formatLapDuration(lap)}
          </AppText>
          <View style={styles.texts}>
            {lap === bestLap && <Badge text="Best" color="best" />}
            {lap.kind !== 'timed' && <Badge text={LAP_KIND_LABELS[lap.kind]} color="secondaryText" />}
          </View>
          {lap === checkedLap && <Icon name="check" />}
        </ListRow>
      ))}
    </View>
  );
}

function OtherSessionLaps({
  session,
  onSelect,
}: {
  session: Session;
  onSelect: (choice: SessionLap) => void;
}): ReactNode {
  const laps = useSessionQuery(useCallback(({ sessions }) => sessions.listLaps(session.id), [session.id]));
  return <LapOptions laps={laps} bestLap={findBestLap(laps)} onSelect={(lap) => onSelect({ session, lap })} />;
}

interface SessionOptionProps {
  title: string;
  caption: string;
  lapMs: number | null;
  onPress: () => void;
}

function SessionOption({ title, caption, lapMs, onPress }: SessionOptionProps): ReactNode {
  return (
    <ListRow onPress={onPress}>
      <View style={styles.sessionTexts}>
        <AppText variant="strong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {caption}
        </AppText>
      </View>
      <AppText variant="strong">{lapMs === null ? ABSENT_TEXT : formatLapTime(lapMs)}</AppText>
    </ListRow>
  );
}

interface OtherSessionsProps {
  session: Session;
  onOpenSession: (session: Session) => void;
  onSelect: (choice: SessionLap) => void;
}

function OtherSessions({ session, onOpenSession, onSelect }: OtherSessionsProps): ReactNode {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const otherSessions = useSessionQuery(
    useCallback(({ sessionHistory }) => sessionHistory.listOtherSessions(session, maxCount + 1), [session, maxCount]),
  );
  const personalBest = usePersonalBest(session);
  if (otherSessions.length === 0)
    return (
      <AppText>No other session has laps. To compare with a friend, import their file on the Sessions screen.</AppText>
    );
  const isOnOtherCircuit = ({ circuitId }: Session): boolean =>
    circuitId !== null && session.circuitId !== null && circuitId !== session.circuitId;
  return (
    <View>
      {personalBest !== null && personalBest.session.id !== session.id && (
        <SessionOption
          title="Personal best"
          caption={formatSessionDate(personalBest.session)}
          lapMs={personalBest.lap.durationMs}
          onPress={() => onSelect(personalBest)}
        />
      )}
      {otherSessions.slice(0, maxCount).map((other) => (
        <SessionOption
          key={other.id}
          title={other.name}
          caption={isOnOtherCircuit(other) ? 'Another circuit' : formatSessionDate(other)}
          lapMs={other.bestLapMs}
          onPress={() => onOpenSession(other)}
        />
      ))}
      {otherSessions.length > maxCount && <Button label="Show more" onPress={() => setMaxCount(2 * maxCount)} />}
    </View>
  );
}

interface PickerProps {
  session: Session;
  analysis: SessionAnalysis;
  selection: LapSelection;
  onClose: () => void;
}

export function LapPicker({ analysis, selection, onClose }: PickerProps): ReactNode {
  function selectLap(lap: Lap): void {
    selection.selectLap(lap);
    onClose();
  }
  const laps = analysis.laps.map(({ lap }) => lap);
  return (
    <Dialog title="Choose a lap" onDismiss={onClose}>
      <LapOptions
        laps={laps}
        bestLap={analysis.lapTable.bestLap}
        checkedLap={selection.selected.lap}
        onSelect={selectLap}
      />
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

export function ReferencePicker({ session, analysis, selection, onClose }: PickerProps): ReactNode {
  const ownLaps = analysis.laps.filter((analyzedLap) => analyzedLap !== selection.selected).map(({ lap }) => lap);
  const [source, setSource] = useState<keyof typeof SOURCE_LABELS>(ownLaps.length > 0 ? 'own' : 'other');
  const [openSession, setOpenSession] = useState<Session | null>(null);
  function selectReference(choice: SessionLap): void {
    selection.selectReference(choice);
    onClose();
  }
  if (openSession !== null) {
    return (
      <Dialog title={openSession.name} onDismiss={() => setOpenSession(null)}>
        <OtherSessionLaps session={openSession} onSelect={selectReference} />
        <ButtonRow>
          <Button label="Other sessions" onPress={() => setOpenSession(null)} />
          <Button label="Cancel" onPress={onClose} />
        </ButtonRow>
      </Dialog>
    );
  }
  return (
    <Dialog title="Compare against" onDismiss={onClose}>
      {ownLaps.length > 0 && (
        <SegmentedControl label="Session" isLabelHidden options={SOURCE_LABELS} value={source} onChange={setSource} />
      )}
      {source === 'own' ? (
        <LapOptions
          laps={ownLaps}
          bestLap={analysis.lapTable.bestLap}
          checkedLap={selection.referenceChoice?.lap}
          onSelect={(lap) => selectReference({ session, lap })}
        />
      ) : (
        <OtherSessions session={session} onOpenSession={setOpenSession} onSelect={selectReference} />
      )}
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  lapName: { minWidth: 56 },
  texts: { flex: 1, alignItems: 'flex-start' },
  sessionTexts: { flex: 1 },
});
