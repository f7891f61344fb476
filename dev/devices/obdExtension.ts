import { InvalidArgumentError, Option } from 'commander';

import { combineSubscriptions } from '../../src/core/runtime/subscription';
import type { Services } from '../../src/services/createServices';
import type { SimulateExtension } from '../simulate/extension';
import type { SimulatedApp } from '../simulator/createSimulator';
import { createTcpAdapter } from './tcpAdapter';

/** Covers the initialization and the longest protocol search. */
const STARTUP_TIMEOUT_MS = 30_000;

export interface ObdOptions {
  obd?: URL;
}

function parseAdapterUrl(text: string): URL {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol === 'tcp:' && Number(url.port) > 0) return url;
  throw new InvalidArgumentError('Expected tcp://HOST:PORT, for example tcp://127.0.0.1:35000.');
}

/** Resolves at the first value, or once the connection has failed or the ignition is known to be off. */
function waitForStartup({ obdAdapter, clock }: Services): Promise<void> {
  return new Promise((resolve) => {
    const endWait = combineSubscriptions(
      obdAdapter.store.subscribe(checkStatus),
      obdAdapter.engineStore.subscribe(checkStatus),
      clock.setTimer(() => endWait(), STARTUP_TIMEOUT_MS),
      resolve,
    );
    function checkStatus(): void {
      const { status } = obdAdapter.store.getState();
      const isSearching = status === 'connected' && obdAdapter.engineStore.getState().ecuStatus === 'searching';
      if (status !== 'connecting' && !isSearching) endWait();
    }
  });
}

async function connectTcpAdapter(url: URL, { services, simulator }: SimulatedApp): Promise<void> {
  const adapter = createTcpAdapter(url);
  simulator.devices.peripherals.push(adapter);
  // Like the Console before REC, this keeps the adapter polled.
  services.addDisposers(services.sensorReferences.acquire());
  services.obdAdapter.connectDevice(adapter);
  await waitForStartup(services);
  if (!services.obdAdapter.store.getState().isSaved) {
    throw new Error(`${url.href}: ${adapter.getCloseReason() ?? 'no ELM327 reply to ATZ'}`);
  }
}

export const obdExtension: SimulateExtension<ObdOptions> = {
  commandOptions: [
    new Option(
      '--obd <tcp://HOST:PORT>',
      "read the engine from an ELM327 on TCP, in real time (default: the ride's own rpm and throttle)",
    ).argParser(parseAdapterUrl),
  ],
  needsRealTime: ({ obd }) => obd !== undefined,
  async prepareRun({ obd }, app) {
    if (obd !== undefined) await connectTcpAdapter(obd, app);
    else app.simulator.player.onEngineValue(({ channel, value }) => app.services.sampler.setChannel(channel, value));
  },
};
