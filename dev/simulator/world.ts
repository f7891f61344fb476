import type { Ride } from '../../src/core/formats/ride';
import type { FileStore } from '../../src/core/runtime/fileStore';
import { createLocationStandIn, type GpsDelivery, type LocationStandIn } from './locationStandIn';
import { createPhoneStandIn, type PhoneStandIn } from './phoneStandIn';
import { createRidePlayer, type RidePlayer } from './ridePlayer';
import { createStorageStandIn, type StorageStandIn } from './storageStandIn';
import type { VirtualClock } from './virtualClock';

/** The bike and the phone, which every feature's stand-ins observe. */
export interface SimulatedWorld {
  clock: VirtualClock;
  player: RidePlayer;
  phone: PhoneStandIn;
  location: LocationStandIn;
  storage: StorageStandIn;
}

export interface WorldOptions {
  clock: VirtualClock;
  ride: Ride;
  gpsDelivery: GpsDelivery;
  fileStore: FileStore;
}

export function createWorld({ clock, ride, gpsDelivery, fileStore }: WorldOptions): SimulatedWorld {
  const player = createRidePlayer(clock, ride);
  const phone = createPhoneStandIn();
  const location = createLocationStandIn(clock, player, phone.lifecycle, gpsDelivery);
  // A rider changes a permission in a system dialog or in the settings app, and then returns.
  location.store.subscribe(({ permission }, previous) => {
    if (permission === previous.permission || !phone.lifecycle.getState().isForeground) return;
    phone.lifecycle.setState({ isForeground: false });
    phone.lifecycle.setState({ isForeground: true });
  });
  return { clock, player, phone, location, storage: createStorageStandIn(fileStore) };
}
