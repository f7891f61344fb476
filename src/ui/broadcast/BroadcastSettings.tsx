import type { ReactNode } from 'react';

import { MAX_OUTAGE_MS } from '../../core/broadcast/connectionState';
import { GAUGE_IDS, GAUGE_LABELS, type GaugeId } from '../../core/graphics/gauges/gauge';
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

export function BroadcastSettings(): ReactNode {
  const [{ overlayGauges, isRetryUnlimited }, saveSettings] = useSettings(useServices().streamSettings);
  useWhileVisible(useServices().capture.watchUsbDevices);
  const setGaugeShown = (gaugeId: GaugeId, isShown: boolean): unknown =>
    saveSettings({ overlayGauges: GAUGE_IDS.filter((id) => (id === gaugeId ? isShown : overlayGauges.includes(id))) });
  return (
    <>
      <Section title="Camera">
        <RecordVideoSwitch />
        <VideoSourceControl />
        <ResolutionControl label="Default resolution" />
        <AudioSourceControl label="Default audio source" />
        <VideoStorage />
      </Section>
      <Section title="Stream">
        <SwitchRow
          label="Keep trying"
          description={`Otherwise reconnecting stops after ${MAX_OUTAGE_MS / 1000} s.`}
          isOn={isRetryUnlimited}
          onChange={(isOn) => saveSettings({ isRetryUnlimited: isOn })}
        />
      </Section>
      <Section title="Overlay gauges">
        {GAUGE_IDS.map((id) => (
          <SwitchRow
            key={id}
            label={GAUGE_LABELS[id]}
            description={GAUGE_DESCRIPTIONS[id]}
            isOn={overlayGauges.includes(id)}
            onChange={(isShown) => setGaugeShown(id, isShown)}
          />
        ))}
      </Section>
    </>
  );
}
