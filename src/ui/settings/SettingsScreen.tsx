import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SPEED_UNIT_LABELS, TEMP_UNIT_LABELS } from '../../core/telemetry/units';
import { BackupSection } from '../backup/BackupControls';
import { BroadcastSettings } from '../broadcast/BroadcastSettings';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { useRunAction } from '../hooks/useRunAction';
import { useSettings } from '../hooks/useSettings';
import { RawLogSwitch } from '../lean/RawLogSwitch';
import { useServices } from '../servicesContext';
import { TimingSettings } from '../timing/TimingSettings';
import { VehicleSettings } from '../vehicles/VehicleSettings';

export function SettingsScreen(): ReactNode {
  const { unitSettings, logger } = useServices();
  const [units, saveUnits] = useSettings(unitSettings);
  const runAction = useRunAction();
  return (
    <Screen title="Settings">
      <Button icon="fact-check" label="Check this phone" onPress={() => router.navigate('/self-test')} />
      <Section title="Units">
        <SegmentedControl
          label="Speed"
          options={SPEED_UNIT_LABELS}
          value={units.speedUnit}
          onChange={(speedUnit) => saveUnits({ speedUnit })}
        />
        <SegmentedControl
          label="Temperature"
          options={TEMP_UNIT_LABELS}
          value={units.tempUnit}
          onChange={(tempUnit) => saveUnits({ tempUnit })}
        />
      </Section>
      <VehicleSettings />
      <TimingSettings />
      <BroadcastSettings />
      <BackupSection />
      <Section title="Diagnostics">
        <RawLogSwitch />
        <Button icon="share" label="Share log" onPress={() => runAction(logger.shareLog, 'Could not share the log.')} />
        <AppText variant="caption">The log lists errors, and holds no positions.</AppText>
      </Section>
      <Button label="Licenses" onPress={() => router.navigate('/licenses')} />
    </Screen>
  );
}
