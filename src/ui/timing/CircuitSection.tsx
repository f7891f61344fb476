import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { KMH_PER_MPH } from '../../core/telemetry/units';
import type { Circuit } from '../../core/timing/circuits/circuit';
import { circuitNameSchema } from '../../core/timing/circuits/circuitEditor';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { NameDialog } from '../components/NameDialog';
import { Section } from '../components/Section';
import { useUnits } from '../hooks/useUnits';
import { useServices } from '../servicesContext';
import type { SessionViewProps } from '../sessions/useSessionLog';
import { ManualLapsSection } from './ManualLapsSection';
import { useCircuit } from './useCircuit';

function CircuitDetails({ circuit, onMoveGate }: { circuit: Circuit; onMoveGate: () => void }): ReactNode {
  const { circuitEditor } = useServices();
  const [isRenaming, setIsRenaming] = useState(false);
  const lengthKm = circuit.lengthM / 1000;
  const lengthText =
    useUnits().speedUnit === 'mph' ? `${(lengthKm / KMH_PER_MPH).toFixed(2)} mi` : `${lengthKm.toFixed(2)} km`;
  return (
    <>
      <View>
        <AppText variant="value">{circuit.name}</AppText>
        <AppText variant="caption">{lengthText} a lap. Recognized whenever you ride it in this direction.</AppText>
      </View>
      <ButtonRow>
        <Button label="Name circuit" onPress={() => setIsRenaming(true)} />
        <Button icon="sports-score" label="Move start/finish" onPress={onMoveGate} />
      </ButtonRow>
      {isRenaming && (
        <NameDialog
          title="Name this circuit"
          initialName={circuit.name}
          nameSchema={circuitNameSchema}
          onSave={(name) => circuitEditor.renameCircuit(circuit.id, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

export function CircuitSection({ session, laps, log }: SessionViewProps): ReactNode {
  const circuit = useCircuit(session.circuitId);
  if (log === null || log.fixes.timeMs.length === 0) return null;
  const openGateScreen = (): void => router.navigate(`/sessions/${session.id}/gate`);
  return (
    <>
      <ManualLapsSection session={session} laps={laps} log={log} />
      <Section title="Circuit">
        {circuit === null ? (
          <>
            <AppText>No circuit was found in this session. If you rode laps, place the line yourself.</AppText>
            <Button icon="sports-score" label="Place start/finish" onPress={openGateScreen} />
          </>
        ) : (
          <CircuitDetails circuit={circuit} onMoveGate={openGateScreen} />
        )}
      </Section>
    </>
  );
}
