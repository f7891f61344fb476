import { useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from '../../src/core/runtime/errors';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import {
  parseLog,
  type CommandBodies,
  type CommandName,
  type DirectoryListing,
  type ListingRequest,
  type ProjectState,
} from '../replay/protocol';

interface ClientState {
  /** Null until the server's first message. */
  project: ProjectState | null;
  /** The log of `project.telemetry`, once it has arrived. */
  log: TelemetryLog | null;
  isDisconnected: boolean;
}

/** Resolves to false when the server refused the command. */
type SendCommand = <Name extends CommandName>(name: Name, body?: CommandBodies[Name]) => Promise<boolean>;

export const clientStore = createStore<ClientState>(() => ({ project: null, log: null, isDisconnected: false }));

async function fetchText(url: string, init?: RequestInit): Promise<string> {
  const response = await fetch(url, init);
  const text = await response.text();
  if (!response.ok) throw new Error(text);
  return text;
}

async function loadLog(telemetryId: string): Promise<void> {
  const log = parseLog(await fetchText('/api/log'));
  if (clientStore.getState().project?.telemetry?.id === telemetryId) clientStore.setState({ log });
}

function applyProjectState(project: ProjectState): void {
  const { project: previous, log } = clientStore.getState();
  const isSameTelemetry = project.telemetry?.id === previous?.telemetry?.id;
  // The player lives as long as this object.
  const footage =
    previous !== null && project.footage?.id === previous.footage?.id ? previous.footage : project.footage;
  clientStore.setState({ project: { ...project, footage }, log: isSameTelemetry ? log : null, isDisconnected: false });
  if (!isSameTelemetry && project.telemetry !== null) {
    loadLog(project.telemetry.id).catch(() => clientStore.setState({ isDisconnected: true }));
  }
}

export function connectToServer(): void {
  const events = new EventSource('/api/state');
  events.onmessage = ({ data }: MessageEvent<string>) => applyProjectState(JSON.parse(data) as ProjectState);
  events.onerror = () => clientStore.setState({ isDisconnected: true });
}

export async function fetchListing(request: ListingRequest): Promise<DirectoryListing> {
  return JSON.parse(await fetchText(`/api/directory?${new URLSearchParams(request)}`)) as DirectoryListing;
}

/** `errorMessage` is the server's reason for refusing the latest command. */
export function useCommand(): { sendCommand: SendCommand; errorMessage: string | null } {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const sendCommand: SendCommand = async (name, body) => {
    setErrorMessage(null);
    try {
      await fetchText(`/api/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });
      return true;
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return false;
    }
  };
  return { sendCommand, errorMessage };
}
