import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LinkStatus } from '../../core/bluetooth/deviceLink';
import type { PaletteColor } from '../../core/graphics/palette';
import type { EcuStatus } from '../../core/obd/engineChannels';
import type { IconName } from '../components/Icon';
import { StatusLine } from '../components/StatusLine';
import { useServices } from '../servicesContext';
import { BLUETOOTH_PROBLEM_TEXTS, ECU_STATUS_TEXTS } from './statusText';

type ObdLinkStatus = Exclude<LinkStatus, 'connected'> | EcuStatus;

/** Devices explains each. */
const STATUS_LINES: Record<ObdLinkStatus, { icon: IconName; text: string; color: PaletteColor }> = {
  none: { icon: 'bluetooth', text: 'No OBD adapter', color: 'secondaryText' },
  connecting: { icon: 'bluetooth-searching', text: 'OBD connecting…', color: 'secondaryText' },
  searching: { icon: 'bluetooth-searching', text: 'OBD connecting…', color: 'secondaryText' },
  live: { icon: 'bluetooth-connected', text: 'OBD connected', color: 'text' },
  ignitionOff: { icon: 'key-off', text: ECU_STATUS_TEXTS.ignitionOff.title, color: 'warning' },
  noChannels: { icon: 'bluetooth-connected', text: ECU_STATUS_TEXTS.noChannels.title, color: 'warning' },
  lost: { icon: 'bluetooth-disabled', text: 'OBD lost', color: 'warning' },
  notFound: { icon: 'bluetooth-searching', text: 'OBD not found', color: 'warning' },
  unresponsive: { icon: 'bluetooth-disabled', text: 'OBD not answering', color: 'warning' },
  pairingRequired: { icon: 'bluetooth-disabled', text: 'OBD needs pairing', color: 'warning' },
};

export function ObdStatus(): ReactNode {
  const { obdAdapter, bluetooth } = useServices();
  const linkStatus = useStore(obdAdapter.store, ({ status }) => status);
  const ecuStatus = useStore(obdAdapter.engineStore, (state) => state.ecuStatus);
  const bluetoothProblem = BLUETOOTH_PROBLEM_TEXTS[useStore(bluetooth.stateStore)];
  if (linkStatus !== 'none' && bluetoothProblem !== undefined) {
    return <StatusLine icon="bluetooth-disabled" text={bluetoothProblem.title} color="warning" />;
  }
  return <StatusLine {...STATUS_LINES[linkStatus === 'connected' ? ecuStatus : linkStatus]} />;
}
