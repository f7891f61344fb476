import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { rotatePhoneFrame } from '../browser/desktopPage';
import type { DevHost } from '../browser/devHost';
import { PHONE_GPS_DELIVERY } from '../simulator/fakeLocation';
import { Checkbox, PanelSection, Select } from './controls';

const PERMISSION_OPTIONS = {
  granted: 'Granted',
  undetermined: 'Not asked yet',
  approximate: 'Approximate only',
  denied: 'Denied',
  servicesOff: 'Location off',
};
const GPS_OPTIONS = { good: 'Good phone', poor: 'Poor phone', none: 'As in the ride' };
const STORAGE_OPTIONS = { ample: 'Ample', low: 'Low (40 MB)', full: 'Full' };
const THERMAL_OPTIONS = { nominal: 'Normal', serious: 'Hot', critical: 'Critical' };
const BATTERY_LEVELS = { low: 0.08, charged: 0.9 };

export function PhonePanel({ host }: { host: DevHost }): ReactNode {
  const { phone, location, storage } = host.simulator;
  const { isInSessionMode, brightness } = useStore(phone.store);
  const { isForeground } = useStore(phone.lifecycle);
  const power = useStore(phone.power);
  const gps = useStore(location.store);
  const storageLevel = useStore(storage.store, ({ level }) => level);
  return (
    <PanelSection title="Phone">
      <button onClick={rotatePhoneFrame}>Rotate</button>
      <button onClick={() => void host.eraseStorage().then(() => window.location.assign('/'))}>Erase app data</button>
      <Checkbox
        label="No fix"
        isChecked={!gps.hasFix}
        onChange={(isChecked) => location.store.setState({ hasFix: !isChecked })}
      />
      <Select
        label="GPS errors"
        options={GPS_OPTIONS}
        value={gps.phoneModel}
        onChange={(phoneModel) => location.store.setState({ ...PHONE_GPS_DELIVERY, accuracyM: null, phoneModel })}
      />
      <Select
        label="Location permission"
        options={PERMISSION_OPTIONS}
        value={gps.permission}
        onChange={(permission) => location.store.setState({ permission })}
      />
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
        label="App in background"
        isChecked={!isForeground}
        onChange={(isChecked) => phone.lifecycle.setState({ isForeground: !isChecked })}
      />
      <p>
        Session mode {isInSessionMode ? 'on' : 'off'}; brightness{' '}
        {brightness === null ? 'automatic' : `${Math.round(brightness * 100)} %`}
      </p>
    </PanelSection>
  );
}
