import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPEED_UNIT_LABELS, TEMP_UNIT_LABELS } from '../../core/telemetry/units';
import { BackupSection } from '../backup/BackupControls';
import { BroadcastSettings } from '../broadcast/BroadcastSettings';
import { ActionRow } from '../components/ActionRow';
import { ButtonRow } from '../components/ButtonRow';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { SwitchRow } from '../components/SwitchRow';
import { useRunAction } from '../hooks/useRunAction';
import { useSettings } from '../hooks/useSettings';
import { useServices } from '../servicesContext';
import { TimingSettings } from '../timing/TimingSettings';
import { VehicleSettings } from '../vehicles/VehicleSettings';

export function SettingsScreen(): ReactNode {
  const { unitSettings, rawLogSettings, logger } = useServices();
  const [units, saveUnits] = useSettings(unitSettings);
  const [rawLog, saveRawLog] = useSettings(rawLogSettings);
  const runAction = useRunAction();
  return (
    <Screen title="Settings">
      <Section title="Units">
        <ButtonRow>
          <SegmentedControl
            label="Speed"
            isLabelHidden
            options={SPEED_UNIT_LABELS}
            value={units.speedUnit}
            onChange={(speedUnit) => saveUnits({ speedUnit })}
          />
          <SegmentedControl
            label="Temperature"
            isLabelHidden
            options={TEMP_UNIT_LABELS}
            value={units.tempUnit}
            onChange={(tempUnit) => saveUnits({ tempUnit })}
          />
        </ButtonRow>
      </Section>
      <VehicleSettings />
      <TimingSettings />
      <BroadcastSettings />
      <BackupSection />
      <Section title="Help">
        <View>
          <ActionRow
            icon="fact-check"
            label="Check this phone"
            caption="Before your first track day"
            onPress={() => router.navigate('/self-test')}
          />
          <ActionRow
            icon="share"
            label="Share error log"
            caption="It holds no positions"
            onPress={() => runAction(logger.shareLog, 'Could not share the log.')}
          />
          <ActionRow icon="description" label="Licenses" onPress={() => router.navigate('/licenses')} />
        </View>
        <SwitchRow
          label="Save raw sensor log"
          description="For a bug report. 22 MB an hour."
          isOn={rawLog.isEnabled}
          onChange={(isEnabled) => saveRawLog({ isEnabled })}
        />
      </Section>
    </Screen>
  );
}
