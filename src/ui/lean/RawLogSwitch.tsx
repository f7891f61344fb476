import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MIN_FREE_BYTES_FOR_RAW_LOG } from '../../core/lean/rawLogRecorder';
import { SwitchRow } from '../components/SwitchRow';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

export function RawLogSwitch(): ReactNode {
  const { rawLogSettings } = useServices();
  const isOn = useStore(rawLogSettings.store, ({ isEnabled }) => isEnabled);
  const runAction = useRunAction();
  return (
    <SwitchRow
      label="Save raw sensor log"
      description={`Adds about 22 MB an hour to new recordings, so they can be replayed on a computer. Stops when less than ${MIN_FREE_BYTES_FOR_RAW_LOG / 1e6} MB is free.`}
      isOn={isOn}
      onChange={(isEnabled) => runAction(() => rawLogSettings.updateValues({ isEnabled }))}
    />
  );
}
