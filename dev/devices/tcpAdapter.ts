import { connect } from 'node:net';

import { createStore } from 'zustand/vanilla';

import { BleError } from '../../src/core/bluetooth/ports';
import { FAST_ADAPTER } from './adapterModels';
import type { SimulatedPeripheral } from './fakeBle';

interface TcpAdapter extends SimulatedPeripheral {
  /** Why the socket last closed, or null if it never has. */
  getCloseReason: () => string | null;
}

/** Puts an ELM327 on TCP behind the BLE fake, so that the app's connection and retry code runs unchanged. */
export function createTcpAdapter({ href, hostname, port }: URL): TcpAdapter {
  let closeReason: string | null = null;
  return {
    id: href,
    name: href,
    rssiDbm: FAST_ADAPTER.rssiDbm,
    profile: FAST_ADAPTER.profile,
    maxNotificationBytes: Infinity,
    powerStore: createStore<boolean>(() => true),
    getCloseReason: () => closeReason,
    openSession(link) {
      function reportClose(reason: string): void {
        closeReason = reason;
        link.disconnect(new BleError('disconnected', reason));
      }
      const socket = connect({ host: hostname.replace(/^\[|\]$/g, ''), port: Number(port), noDelay: true })
        .on('data', link.sendBytes)
        .on('end', () => reportClose('the adapter closed the connection'))
        .on('error', ({ code, message }: NodeJS.ErrnoException) =>
          reportClose(`the connection failed (${code ?? message})`),
        );
      return { pushBytes: (bytes) => socket.write(bytes), stop: () => socket.destroy() };
    },
  };
}
