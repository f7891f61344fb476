import type { ReactNode } from 'react';

import { REST_TIMEOUT_MS } from '../../core/telemetry/ridingSpeed';
import { AppText } from '../components/AppText';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { Stepper } from '../components/Stepper';
import { SwitchRow } from '../components/SwitchRow';
import { useSettings } from '../hooks/useSettings';
import { useServices } from '../servicesContext';

const MIN_LAP_STEPS_MS = [1, 2, 3, 5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 300].map((seconds) => seconds * 1000);

export function TimingSettings(): ReactNode {
  const { timingSettings, speech } = useServices();
  const [settings, saveSettings] = useSettings(timingSettings);

  async function saveVoiceSetting(isVoiceEnabled: boolean): Promise<void> {
    // Lets the rider check the intercom and its volume before riding.
    if ((await saveSettings({ isVoiceEnabled })) && isVoiceEnabled) speech.speakText('Lap times will be spoken.');
  }

  return (
    <Section title="Lap timer">
      <SegmentedControl
        label="Live delta against"
        options={{
          session: 'Session best',
          today: 'Today’s best',
          allTime: 'Personal best',
          ...(settings.selectedLap && { selected: 'Chosen lap' }),
        }}
        value={settings.deltaReference}
        onChange={(deltaReference) => saveSettings({ deltaReference })}
      />
      {settings.selectedLap !== null && settings.deltaReference === 'selected' && (
        <AppText variant="caption">{settings.selectedLap.name}. At other tracks, the session best.</AppText>
      )}
      <SwitchRow
        label="Spoken lap times"
        description="For a helmet intercom."
        isOn={settings.isVoiceEnabled}
        onChange={saveVoiceSetting}
      />
      <SwitchRow
        label="Automatic recording"
        description={`From riding off until ${REST_TIMEOUT_MS / 60_000} minutes at rest. Leave Trackside open.`}
        isOn={settings.isAutomaticRecordingEnabled}
        onChange={(isAutomaticRecordingEnabled) => saveSettings({ isAutomaticRecordingEnabled })}
      />
      <Stepper
        label="Minimum lap time"
        description="A quicker LAP press is ignored."
        steps={MIN_LAP_STEPS_MS}
        value={settings.minLapMs}
        formatValue={(valueMs) => `${valueMs / 1000} s`}
        onChange={(valueMs) => saveSettings({ minLapMs: valueMs })}
      />
    </Section>
  );
}
