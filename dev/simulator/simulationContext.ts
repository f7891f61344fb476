import type { Ride } from '../../src/core/formats/ride';
import type { FileStore } from '../../src/core/runtime/fileStore';
import { createFakeLocation, type GpsDelivery, type FakeLocation } from './fakeLocation';
import { createFakePhone, type FakePhone } from './fakePhone';
import { createRidePlayer, type RidePlayer } from './ridePlayer';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import type { VirtualClock } from './virtualClock';

/** The bike and the phone, which every feature's fakes observe. */
export interface SimulationContext {
  clock: VirtualClock;
  player: RidePlayer;
  phone: FakePhone;
  location: FakeLocation;
  storage: FakeStorage;
}

export interface SimulationOptions {
  clock: VirtualClock;
  ride: Ride;
  gpsDelivery: GpsDelivery;
  fileStore: FileStore;
}

export function createSimulationContext({ clock, ride, gpsDelivery, fileStore }: SimulationOptions): SimulationContext {
  const player = createRidePlayer(clock, ride);
  const phone = createFakePhone();
  const location = createFakeLocation(clock, player, phone.lifecycle, gpsDelivery);
  // A rider changes a permission in a system dialog or in the settings app, and then returns.
  location.store.subscribe(({ permission }, previous) => {
    if (permission === previous.permission || !phone.lifecycle.getState().isForeground) return;
    phone.lifecycle.setState({ isForeground: false });
    phone.lifecycle.setState({ isForeground: true });
  });
  return { clock, player, phone, location, storage: createFakeStorage(fileStore) };
}
