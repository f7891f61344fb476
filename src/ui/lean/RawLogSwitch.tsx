import type { ReactNode } from 'react';

import { MIN_FREE_BYTES_FOR_RAW_LOG } from '../../core/lean/rawLogRecorder';
import { SwitchRow } from '../components/SwitchRow';
import { useSettings } from '../hooks/useSettings';
import { useServices } from '../servicesContext';

export function RawLogSwitch(): ReactNode {
  const [{ isEnabled }, saveSettings] = useSettings(useServices().rawLogSettings);
  return (
    <SwitchRow
      label="Save raw sensor log"
      description={`For replay on a computer: 22 MB an hour. Needs ${MIN_FREE_BYTES_FOR_RAW_LOG / 1e6} MB free.`}
      isOn={isEnabled}
      onChange={(isOn) => saveSettings({ isEnabled: isOn })}
    />
  );
}
