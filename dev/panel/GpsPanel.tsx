import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevHost } from '../browser/devHost';
import { PHONE_GPS_DELIVERY } from '../simulator/fakeLocation';
import { Checkbox, PanelSection, Select } from './controls';

const MODEL_OPTIONS = { good: 'Good phone', poor: 'Poor phone', none: 'As in the ride' };
const PERMISSION_OPTIONS = {
  granted: 'Granted',
  undetermined: 'Not asked yet',
  approximate: 'Approximate only',
  denied: 'Denied',
  servicesOff: 'Location off',
};
const FAULTS = [
  { label: 'No fix', field: 'hasFix', faultValue: false, normalValue: true },
  { label: 'A position every 5 s', field: 'rateHz', faultValue: 0.2, normalValue: PHONE_GPS_DELIVERY.rateHz },
  { label: 'Positions 2 s late', field: 'latencyMs', faultValue: 2000, normalValue: PHONE_GPS_DELIVERY.latencyMs },
  { label: 'Weak signal', field: 'accuracyM', faultValue: 35, normalValue: null },
] as const;

export function GpsPanel({ host }: { host: DevHost }): ReactNode {
  const { store } = host.simulator.location;
  const gps = useStore(store);
  return (
    <PanelSection title="Phone GPS">
      <Select
        label="GPS errors"
        options={MODEL_OPTIONS}
        value={gps.phoneModel}
        onChange={(phoneModel) => store.setState({ ...PHONE_GPS_DELIVERY, accuracyM: null, phoneModel })}
      />
      <Select
        label="Location permission"
        options={PERMISSION_OPTIONS}
        value={gps.permission}
        onChange={(permission) => store.setState({ permission })}
      />
      {FAULTS.map(({ label, field, faultValue, normalValue }) => (
        <Checkbox
          key={field}
          label={label}
          isChecked={gps[field] === faultValue}
          onChange={(isChecked) => store.setState({ [field]: isChecked ? faultValue : normalValue })}
        />
      ))}
    </PanelSection>
  );
}
