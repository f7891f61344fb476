import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Section } from '../components/Section';
import { Stepper } from '../components/Stepper';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

const MIN_LAP_STEPS_MS = [1, 2, 3, 5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 300].map((seconds) => seconds * 1000);

export function TimingSettings(): ReactNode {
  const { timingSettings } = useServices();
  const { minLapMs } = useStore(timingSettings.store);
  const runAction = useRunAction();
  return (
    <Section title="Lap timer">
      <Stepper
        label="Minimum lap time"
        description="A quicker LAP press is a double tap, and is ignored."
        steps={MIN_LAP_STEPS_MS}
        value={minLapMs}
        formatValue={(valueMs) => `${valueMs / 1000} s`}
        onChange={(valueMs) => runAction(() => timingSettings.updateValues({ minLapMs: valueMs }))}
      />
    </Section>
  );
}
