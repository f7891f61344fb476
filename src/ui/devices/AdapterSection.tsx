import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { OBD_CHANNELS } from '../../core/obd/pids';
import { selectActiveVehicle } from '../../core/vehicles/vehicles';
import { useServices } from '../servicesContext';
import { ChannelRow } from './ChannelRow';
import { DeviceSection } from './DeviceSection';
import { DEVICE_KIND_LABELS, ECU_STATUS_TEXTS } from './statusText';

export function AdapterSection(): ReactNode {
  const { obdAdapter, vehicles } = useServices();
  const { ecuStatus, unsupportedChannels } = useStore(obdAdapter.engineStore);
  const titleSuffix = useStore(vehicles.store, (settings) =>
    settings.vehicles.length > 1 ? ` · ${selectActiveVehicle(settings).name}` : '',
  );
  // Channel support is unknown while the ECU does not respond.
  const isSupportKnown = ecuStatus === 'live' || ecuStatus === 'noChannels';
  return (
    <DeviceSection
      title={DEVICE_KIND_LABELS.obd + titleSuffix}
      kind="obd"
      link={obdAdapter}
      emptyText="For rpm, throttle and temperatures, plug in a Bluetooth LE adapter and tap it under Nearby."
      connectedText={ECU_STATUS_TEXTS[ecuStatus]}
    >
      <View>
        {OBD_CHANNELS.map((channel) => (
          <ChannelRow
            key={channel}
            channel={channel}
            isSupported={!isSupportKnown || !unsupportedChannels.includes(channel)}
          />
        ))}
      </View>
    </DeviceSection>
  );
}
