import { useEffect, type ReactNode } from 'react';

import type { DeviceLink } from '../../core/bluetooth/deviceLink';
import { combineSubscriptions, type Unsubscribe } from '../../core/runtime/subscription';
import { showErrorToast, showToast } from '../components/toasts';
import { useServices } from '../servicesContext';
import { DEVICE_KIND_LABELS } from './statusText';

function announceLinkChanges(link: DeviceLink, subject: string): Unsubscribe {
  return link.store.subscribe(({ status }, { status: previousStatus }) => {
    if (status === previousStatus) return;
    if (status === 'lost') showErrorToast(`${subject} lost`);
    else if (status === 'pairingRequired') showErrorToast(`${subject} needs pairing. See Devices.`);
    else if (status === 'connected' && previousStatus === 'lost') showToast(`${subject} reconnected`);
  });
}

/** Notifies the rider, on any screen, when a device drops out or returns. */
export function DeviceNotices(): ReactNode {
  const { obdAdapter, externalReceiver } = useServices();
  useEffect(
    () =>
      combineSubscriptions(
        announceLinkChanges(obdAdapter, 'OBD'),
        announceLinkChanges(externalReceiver, DEVICE_KIND_LABELS.gnss),
      ),
    [obdAdapter, externalReceiver],
  );
  return null;
}
