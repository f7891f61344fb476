import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevHost } from '../browser/devHost';
import { PanelSection } from '../panel/controls';

export function TimingPanel({ host }: { host: DevHost }): ReactNode {
  const lastText = useStore(host.simulator.timing.spokenTexts, (texts) => texts.at(-1));
  return (
    <PanelSection title="Helmet intercom">
      <output aria-label="Last spoken">{lastText === undefined ? 'Nothing spoken yet' : `“${lastText}”`}</output>
    </PanelSection>
  );
}
