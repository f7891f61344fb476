import { useCallback, useState, type ReactNode } from 'react';

import type { SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import type { Session } from '../../core/recording/session';
import { findBestLap, type Lap } from '../../core/telemetry/lap';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { SegmentedControl } from '../components/SegmentedControl';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { LapOptions } from './LapOptions';
import { OtherSessions } from './OtherSessions';
import type { LapSelection } from './useLapSelection';
import type { SessionLap } from './usePersonalBest';

const SOURCE_LABELS = { own: 'This session', other: 'Others' };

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
    <Dialog title="Choose a lap" onDismiss={onClose} buttons={<Button label="Cancel" onPress={onClose} />}>
      <LapOptions
        laps={laps}
        bestLap={analysis.lapTable.bestLap}
        checkedLap={selection.selected.lap}
        onSelect={selectLap}
      />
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
      <Dialog
        title={openSession.name}
        onDismiss={() => setOpenSession(null)}
        buttons={
          <ButtonRow>
            <Button label="Other sessions" onPress={() => setOpenSession(null)} />
            <Button label="Cancel" onPress={onClose} />
          </ButtonRow>
        }
      >
        <OtherSessionLaps session={openSession} onSelect={selectReference} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Compare against" onDismiss={onClose} buttons={<Button label="Cancel" onPress={onClose} />}>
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
    </Dialog>
  );
}
