import { useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from '../../src/core/runtime/errors';
import type { Session } from '../files/readSession';
import { gaugeSettingsSchema, type GaugeSettings } from '../gauges/gaugeLayers';
import {
  parseMessage,
  type CommandBody,
  type CommandName,
  type DirectoryListing,
  type ListingRequest,
  type ProjectState,
} from '../replay/protocol';

const POLL_INTERVAL_MS = 250;

interface ClientState {
  /** Null until the server's first response. */
  project: ProjectState | null;
  version: number;
  /** By the ID of a source's `telemetry`, once loaded. */
  sessions: Partial<Record<string, Session | null>>;
  gaugeSettings: GaugeSettings;
  problem: string | null;
}

/** Resolves to false when the server refused the command. */
type SendCommand = <Name extends CommandName>(name: Name, body: CommandBody<Name>) => Promise<boolean>;

export const clientStore = createStore<ClientState>(() => ({
  project: null,
  version: -1,
  sessions: {},
  gaugeSettings: gaugeSettingsSchema.parse({}),
  problem: null,
}));

async function fetchMessage<Message>(route: string, body?: object): Promise<Message> {
  const init = body && { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
  const response = await fetch(`api/${route}`, init);
  const text = await response.text();
  if (!response.ok) throw new Error(text);
  return parseMessage<Message>(text);
}

/**
 * Keeps the identity of each part of `previous` that `next` repeats, so that the player and memoized values are reused.
 */
function shareStructure<Value>(previous: Value, next: Value): Value {
  if (JSON.stringify(previous) === JSON.stringify(next)) return previous;
  if (previous && next && typeof next === 'object' && !ArrayBuffer.isView(next)) {
    for (const key in next) next[key] = shareStructure((previous as typeof next)[key], next[key]);
  }
  return next;
}

async function refreshState(): Promise<void> {
  const update = await fetchMessage<Pick<ClientState, 'project' | 'version'>>(
    `state?version=${clientStore.getState().version}`,
  );
  const { project, version, sessions } = clientStore.getState();
  if (update.project === null || update.version <= version) return;
  const ids = update.project.sources.flatMap(({ telemetry }) => telemetry?.id ?? []);
  clientStore.setState({
    version: update.version,
    project: shareStructure(project, update.project),
    sessions: Object.fromEntries(ids.map((id) => [id, sessions[id] ?? null])),
  });
  for (const id of ids.filter((candidate) => !(candidate in sessions))) {
    const session = await fetchMessage<Session | null>(`sessions/${id}`);
    clientStore.setState((state) => ({ sessions: { ...state.sessions, [id]: session } }));
  }
}

export async function pollServer(): Promise<void> {
  const stoppedText = 'The companion has stopped. Start it again and open the address it shows.';
  try {
    if (clientStore.getState().project === null)
      clientStore.setState({ gaugeSettings: await fetchMessage('gaugeSettings') });
    await refreshState();
    if (clientStore.getState().problem === stoppedText) clientStore.setState({ problem: null });
  } catch {
    clientStore.setState({ problem: stoppedText });
  }
  window.setTimeout(() => void pollServer(), POLL_INTERVAL_MS);
}

export function fetchListing(request: ListingRequest): Promise<DirectoryListing> {
  return fetchMessage(`directory?${new URLSearchParams(request)}`);
}

export function useGaugeSettings(): GaugeSettings {
  return useStore(clientStore, (state) => state.gaugeSettings);
}

/** With `isSaved` false, as during a drag, only the page changes. */
export function updateGaugeSettings(change: Partial<GaugeSettings>, isSaved = true): void {
  const gaugeSettings = { ...clientStore.getState().gaugeSettings, ...change };
  clientStore.setState({ gaugeSettings });
  if (!isSaved) return;
  fetchMessage('saveGaugeSettings', gaugeSettings).catch((error: unknown) =>
    clientStore.setState({ problem: `Your gauge settings can’t be saved. ${getErrorMessage(error)}` }),
  );
}

/** `errorMessage` is the server's reason for refusing the latest command. */
export function useCommand(): { sendCommand: SendCommand; errorMessage: string | null } {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const sendCommand: SendCommand = async (name, body) => {
    setErrorMessage(null);
    try {
      await fetchMessage(name, body);
      await refreshState();
      return true;
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return false;
    }
  };
  return { sendCommand, errorMessage };
}
