import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { rotatePhoneFrame } from '../browser/desktopPage';
import type { DevHost } from '../browser/devHost';
import { FAILING_PORT_LABELS } from '../simulator/failingPorts';
import { Checkbox, FileInput, PanelSection, Select } from './controls';

const STORAGE_OPTIONS = { ample: 'Ample', low: 'Low (40 MB)', full: 'Full' };
const THERMAL_OPTIONS = { nominal: 'Normal', serious: 'Hot', critical: 'Critical' };
const BATTERY_LEVELS = { low: 0.08, charged: 0.9 };

export function PhonePanel({ host }: { host: DevHost }): ReactNode {
  const { phone, location, storage, exchange } = host.simulator;
  const { isInSessionMode, isOrientationLocked, brightness } = useStore(phone.store);
  const { isForeground } = useStore(phone.lifecycle);
  const power = useStore(phone.power);
  const { isBackgroundRestricted } = useStore(location.store);
  const storageLevel = useStore(storage.store, ({ level }) => level);
  return (
    <PanelSection title="Phone">
      <button disabled={isOrientationLocked} onClick={rotatePhoneFrame}>
        Rotate
      </button>
      <button onClick={() => void host.eraseStorage().then(() => window.location.assign('/'))}>Erase app data</button>
      <Select
        label="Storage"
        options={STORAGE_OPTIONS}
        value={storageLevel}
        onChange={(level) => storage.store.setState({ level })}
      />
      <Select
        label="Phone temperature"
        options={THERMAL_OPTIONS}
        value={power.thermalState}
        onChange={(thermalState) => phone.power.setState({ thermalState })}
      />
      <Checkbox
        label="Low battery"
        isChecked={power.batteryLevel === BATTERY_LEVELS.low}
        onChange={(isChecked) => phone.power.setState({ batteryLevel: BATTERY_LEVELS[isChecked ? 'low' : 'charged'] })}
      />
      <Checkbox
        label="App in background (screen locked)"
        isChecked={!isForeground}
        onChange={(isChecked) => phone.lifecycle.setState({ isForeground: !isChecked })}
      />
      <Checkbox
        label="Battery saver pauses the app"
        isChecked={isBackgroundRestricted}
        onChange={(isChecked) => location.store.setState({ isBackgroundRestricted: isChecked })}
      />
      <Select
        label="Failing system service"
        options={FAILING_PORT_LABELS}
        value={useStore(host.failingPort)}
        onChange={(portName) => host.failingPort.setState(portName)}
      />
      <FileInput
        label="Open with Trackside"
        onChoose={(file) =>
          void file.arrayBuffer().then((buffer) => exchange.openDocument(file.name, new Uint8Array(buffer)))
        }
      />
      <p>
        Session mode {isInSessionMode ? 'on' : 'off'}; rotation {isOrientationLocked ? 'locked' : 'free'}; brightness{' '}
        {brightness === null ? 'automatic' : `${Math.round(brightness * 100)} %`}
      </p>
    </PanelSection>
  );
}
