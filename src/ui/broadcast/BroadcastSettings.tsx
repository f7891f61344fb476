import type { ReactNode } from 'react';

import { MAX_OUTAGE_MS } from '../../core/broadcast/connectionState';
import { GAUGE_IDS, GAUGE_LABELS, type GaugeId } from '../../core/graphics/gauges/gauge';
import { Section } from '../components/Section';
import { SwitchRow } from '../components/SwitchRow';
import { useSettings } from '../hooks/useSettings';
import { useServices } from '../servicesContext';
import { AudioSourceControl, ResolutionControl } from './SourceControls';

const GAUGE_DESCRIPTIONS: Partial<Record<GaugeId, string>> = {
  rpm: 'Needs an OBD adapter.',
  delta: 'Time gained or lost against your best lap.',
  lean: 'Motorcycles only.',
};

export function BroadcastSettings(): ReactNode {
  const [{ overlayGauges, isRetryUnlimited }, saveSettings] = useSettings(useServices().streamSettings);
  const setGaugeShown = (gaugeId: GaugeId, isShown: boolean): unknown =>
    saveSettings({ overlayGauges: GAUGE_IDS.filter((id) => (id === gaugeId ? isShown : overlayGauges.includes(id))) });
  return (
    <>
      <Section title="Stream">
        <ResolutionControl label="Default resolution" />
        <AudioSourceControl label="Default audio source" />
        <SwitchRow
          label="Keep trying"
          description={`Reconnect for as long as it takes, instead of giving up after ${MAX_OUTAGE_MS / 1000} s.`}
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
