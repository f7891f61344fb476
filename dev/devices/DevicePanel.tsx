import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { BluetoothState } from '../../src/core/bluetooth/ports';
import type { DevHost } from '../browser/devHost';
import { Checkbox, PanelSection, Select } from '../panel/controls';

const BLUETOOTH_OPTIONS: Record<BluetoothState, string> = {
  on: 'On',
  off: 'Off',
  denied: 'Permission denied',
  unknown: 'Starting',
  unsupported: 'Unsupported',
};

function StoreCheckbox({ label, store }: { label: string; store: StoreApi<boolean> }): ReactNode {
  return <Checkbox label={label} isChecked={useStore(store)} onChange={(isChecked) => store.setState(isChecked)} />;
}

export function DevicePanel({ host }: { host: DevHost }): ReactNode {
  const { ble, adapterPower, ignition, receiverPower, crankEngine } = host.simulator.devices;
  return (
    <PanelSection title="OBD and external GPS">
      <Select
        label="Bluetooth"
        options={BLUETOOTH_OPTIONS}
        value={useStore(ble.stateStore)}
        onChange={(state) => ble.stateStore.setState(state)}
      />
      <StoreCheckbox label="Adapter power" store={adapterPower} />
      <StoreCheckbox label="Ignition" store={ignition} />
      <StoreCheckbox label="GPS receiver power" store={receiverPower} />
      <button onClick={crankEngine}>Crank the engine</button>
    </PanelSection>
  );
}
