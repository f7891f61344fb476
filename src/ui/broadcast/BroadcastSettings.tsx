import { useState, type ReactNode } from 'react';

import { MAX_OUTAGE_MS } from '../../core/broadcast/connectionState';
import { GAUGE_IDS, GAUGE_LABELS, type GaugeId } from '../../core/graphics/gauges/gauge';
import { ActionRow } from '../components/ActionRow';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Section } from '../components/Section';
import { SwitchRow } from '../components/SwitchRow';
import { useSettings } from '../hooks/useSettings';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';
import { RecordVideoSwitch, VideoStorage } from '../video/VideoSettings';
import { AudioSourceControl, ResolutionControl, VideoSourceControl } from './SourceControls';

const GAUGE_DESCRIPTIONS: Partial<Record<GaugeId, string>> = {
  rpm: 'Needs an OBD adapter.',
  throttle: 'Needs an OBD adapter.',
  gear: 'Needs an OBD adapter, and an earlier session to learn the gears.',
  delta: 'Time gained or lost.',
  lean: 'Motorcycles only.',
};

function GaugeSetting(): ReactNode {
  const [{ overlayGauges }, saveSettings] = useSettings(useServices().streamSettings);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const setGaugeShown = (gaugeId: GaugeId, isShown: boolean): unknown =>
    saveSettings({ overlayGauges: GAUGE_IDS.filter((id) => (id === gaugeId ? isShown : overlayGauges.includes(id))) });
  return (
    <>
      <ActionRow
        icon="speed"
        label="Overlay gauges"
        caption={`${overlayGauges.length} of ${GAUGE_IDS.length} on`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title="Overlay gauges"
          onDismiss={closeDialog}
          buttons={<Button variant="filled" label="Done" onPress={closeDialog} />}
        >
          {GAUGE_IDS.map((id) => (
            <SwitchRow
              key={id}
              label={GAUGE_LABELS[id]}
              description={GAUGE_DESCRIPTIONS[id]}
              isOn={overlayGauges.includes(id)}
              onChange={(isShown) => setGaugeShown(id, isShown)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

export function BroadcastSettings(): ReactNode {
  const [{ isRetryUnlimited }, saveSettings] = useSettings(useServices().streamSettings);
  useWhileVisible(useServices().capture.watchUsbDevices);
  return (
    <Section title="Video and stream">
      <RecordVideoSwitch />
      <VideoSourceControl />
      <ResolutionControl />
      <AudioSourceControl />
      <SwitchRow
        label="Keep reconnecting"
        description={`Otherwise a lost stream ends after ${MAX_OUTAGE_MS / 1000}\u00a0s.`}
        isOn={isRetryUnlimited}
        onChange={(isOn) => saveSettings({ isRetryUnlimited: isOn })}
      />
      <GaugeSetting />
      <VideoStorage />
    </Section>
  );
}
