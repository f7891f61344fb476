import type { LinkStatus } from '../../core/bluetooth/deviceLink';
import type { BluetoothState } from '../../core/bluetooth/ports';
import type { DeviceKind } from '../../core/bluetooth/savedDevices';
import type { PaletteColor } from '../../core/graphics/palette';
import type { EcuStatus } from '../../core/obd/engineChannels';

export interface StatusText {
  title: string;
  color: PaletteColor;
  /** What the rider can do about it. */
  advice?: string;
}

export const DEVICE_KIND_LABELS: Record<DeviceKind, string> = { obd: 'OBD adapter', gnss: 'External GPS' };

function createWarning(title: string, advice: string): StatusText {
  return { title, color: 'warning', advice };
}

export const BLUETOOTH_PROBLEM_TEXTS: Partial<Record<BluetoothState, StatusText>> = {
  off: createWarning(
    'Bluetooth is off',
    'Turn on Bluetooth in the phone’s settings. Saved devices then reconnect by themselves.',
  ),
  denied: createWarning(
    'Bluetooth not allowed',
    'Allow Bluetooth or Nearby devices for Trackside in the phone’s settings. Android 11 and older need Location instead.',
  ),
  unsupported: createWarning(
    'No Bluetooth LE',
    'This phone cannot connect to adapters or receivers. GPS, lean and lap times still record.',
  ),
};

export const CONNECTED_TEXT: StatusText = { title: 'Connected', color: 'text' };

const SHARED_LINK_TEXTS = {
  connecting: { title: 'Connecting…', color: 'secondaryText' },
  pairingRequired: createWarning(
    'Pairing needed',
    'Tap Try again and accept the pairing request. If none appears, remove the device in your phone’s Bluetooth settings and cut its power for 30 seconds.',
  ),
} as const;
const ADAPTER_SEARCH_ADVICE =
  'Trying again every 5 seconds. Check that it is plugged in and that no other app is using it.';
const RECEIVER_SEARCH_ADVICE =
  'Using the phone’s GPS, and trying again every 5 seconds. Check that it is on and that no other app is using it.';

export const LINK_STATUS_TEXTS: Record<DeviceKind, Record<Exclude<LinkStatus, 'none' | 'connected'>, StatusText>> = {
  obd: {
    ...SHARED_LINK_TEXTS,
    lost: createWarning('OBD lost', ADAPTER_SEARCH_ADVICE),
    notFound: createWarning('OBD not found', ADAPTER_SEARCH_ADVICE),
    unresponsive: createWarning(
      'OBD not answering',
      'It does not answer like an ELM327 adapter. Unplug it for 30 seconds and try again.',
    ),
  },
  gnss: {
    ...SHARED_LINK_TEXTS,
    lost: createWarning('External GPS lost', RECEIVER_SEARCH_ADVICE),
    notFound: createWarning('External GPS not found', RECEIVER_SEARCH_ADVICE),
    unresponsive: createWarning(
      'No GPS data',
      'It sends neither RaceBox nor NMEA data. Turn on its NMEA output and try again.',
    ),
  },
};

export const ECU_STATUS_TEXTS: Record<EcuStatus, StatusText> = {
  searching: { title: 'Connected, finding the engine…', color: 'text', advice: 'This can take 20 seconds.' },
  live: CONNECTED_TEXT,
  ignitionOff: createWarning(
    'Adapter connected, ignition off',
    'Turn the ignition on, and the data starts within a minute or so. If it is on, check the cable: many bikes from before 2017 have no OBD-II.',
  ),
  noChannels: createWarning('No engine data', 'The vehicle answers, but reports none of these channels.'),
};
