import type { ReactNode } from 'react';

import { BroadcastPanel } from '../broadcast/BroadcastPanel';
import type { DevHost } from '../browser/devHost';
import { DevicePanel } from '../devices/DevicePanel';
import { LeanPanel } from '../lean/LeanPanel';
import { SeasonPanel } from '../season/SeasonPanel';
import { TimingPanel } from '../timing/TimingPanel';
import { GpsPanel } from './GpsPanel';
import { PhonePanel } from './PhonePanel';
import { RidePanel } from './RidePanel';

export function SimulatorPanel({ host }: { host: DevHost }): ReactNode {
  return (
    <>
      <h1>Trackside simulator</h1>
      <p>Demo shows a full Console within seconds. REC on the phone, or Ride, starts the bike.</p>
      <RidePanel host={host} />
      <SeasonPanel host={host} />
      <PhonePanel host={host} />
      <GpsPanel host={host} />
      <LeanPanel host={host} />
      <DevicePanel host={host} />
      <BroadcastPanel host={host} />
      <TimingPanel host={host} />
    </>
  );
}
