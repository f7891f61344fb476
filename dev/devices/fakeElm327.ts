import { encodeLatin1 } from '../../src/core/bluetooth/latin1';
import type { ProtocolSession } from '../../src/core/bluetooth/serialConnection';
import type { Clock } from '../../src/core/runtime/clock';
import type { ReadonlyStore } from '../../src/core/runtime/store';
import { combineSubscriptions, type Subscribe, type Unsubscribe } from '../../src/core/runtime/subscription';
import type { EngineState } from '../simulator/ridePlayer';
import type { AdapterModel } from './adapterModels';
import type { PeripheralLink, SimulatedPeripheral } from './fakeBle';
import { listEcuResponses } from './ecuResponses';

/** The payload of a notification at the default MTU. */
const MAX_NOTIFICATION_BYTES = 20;
const DEFAULT_SETTINGS = { hasEcho: true, hasLineFeeds: true, hasSpaces: true, hasShortTimeout: false };

type SettingCommands = Partial<Record<string, Partial<typeof DEFAULT_SETTINGS>>>;
const BASIC_COMMANDS: SettingCommands = { ATE0: { hasEcho: false }, ATL0: { hasLineFeeds: false }, ATSP0: {} };
const ALL_COMMANDS: SettingCommands = {
  ...BASIC_COMMANDS,
  ATS0: { hasSpaces: false },
  ATAT1: { hasShortTimeout: false },
  ATAT2: { hasShortTimeout: true },
};

/** The vehicle's state at the diagnostic connector. */
export interface DiagnosticConnector {
  powerStore: ReadonlyStore<boolean>;
  ignitionStore: ReadonlyStore<boolean>;
  /** The starter motor pulls the voltage low enough to reset the adapter. */
  onCrank: Subscribe<void>;
  getEngineState: () => EngineState;
}

function startAdapterSession(
  clock: Clock,
  model: AdapterModel,
  connector: DiagnosticConnector,
  link: PeripheralLink,
): ProtocolSession {
  let settings = DEFAULT_SETTINGS;
  /** `blocked` follows a brownout, and lasts until ATZ. */
  let busState: 'unknown' | 'found' | 'blocked' = 'unknown';
  let commandText = '';
  let cancelReply: Unsubscribe | null = null;

  function sendText(text: string): void {
    link.sendBytes(encodeLatin1(settings.hasLineFeeds ? text.replace(/\r/g, '\r\n') : text));
  }

  function scheduleReply(text: string, delayMs: number): void {
    cancelReply?.();
    cancelReply = clock.setTimer(() => {
      cancelReply = null;
      sendText(`${text}\r\r>`);
    }, delayMs);
  }

  function answerRequest(request: string, prefix: string, delayMs: number): void {
    const requestedPids = request.slice(2).match(/../g) ?? [];
    const maxResponseCount = request.length % 2 === 1 ? parseInt(request.slice(-1), 16) : Infinity;
    const isIgnitionOn = connector.ignitionStore.getState();
    const responses = isIgnitionOn ? listEcuResponses(model, requestedPids, connector.getEngineState()) : [];
    const waitMs = responses.length >= maxResponseCount ? 0 : model.trailingWaitMs / (settings.hasShortTimeout ? 2 : 1);
    const data = responses.slice(0, maxResponseCount).join('\r');
    const text = settings.hasSpaces ? data.replace(/../g, '$& ') : data;
    scheduleReply(prefix + (text || 'NO DATA'), delayMs + model.responseMs + waitMs);
  }

  function searchProtocol(request: string, echo: string): void {
    const { durationMs, progressText, successText, failureText } = model.search;
    cancelReply = clock.setTimer(() => {
      busState = connector.ignitionStore.getState() ? 'found' : 'unknown';
      if (busState === 'found') answerRequest(request, successText, durationMs);
      else scheduleReply(failureText, durationMs);
      sendText(echo + progressText);
    }, model.commandMs);
  }

  function executeCommand(command: string): void {
    const echo = settings.hasEcho ? `${command}\r` : '';
    if ((model.hasOptionalForms ? /^01[0-9A-F]{2,5}$/ : /^01[0-9A-F]{2}$/).test(command)) {
      if (busState === 'found') answerRequest(command, echo, 0);
      else if (busState === 'unknown') searchProtocol(command, echo);
      else scheduleReply(`${echo}UNABLE TO CONNECT`, model.commandMs);
    } else if (command === 'ATZ') {
      settings = DEFAULT_SETTINGS;
      busState = 'unknown';
      scheduleReply(`${echo}\xfc\r\r${model.banner}`, model.resetMs);
    } else {
      const changes = (model.hasOptionalForms ? ALL_COMMANDS : BASIC_COMMANDS)[command];
      settings = { ...settings, ...changes };
      scheduleReply(echo + (changes === undefined ? '?' : 'OK'), model.commandMs);
    }
  }

  function resetOnBrownout(): void {
    settings = DEFAULT_SETTINGS;
    busState = 'blocked';
    scheduleReply('\r\rLV RESET', model.commandMs);
  }

  return {
    pushBytes(bytes) {
      if (cancelReply !== null) return scheduleReply('STOPPED', model.commandMs);
      commandText += String.fromCharCode(...bytes);
      if (!commandText.endsWith('\r')) return;
      executeCommand(commandText.slice(0, -1));
      commandText = '';
    },
    stop: combineSubscriptions(connector.onCrank(resetOnBrownout), () => cancelReply?.()),
  };
}

export function createAdapterPeripheral(
  clock: Clock,
  model: AdapterModel,
  connector: DiagnosticConnector,
): SimulatedPeripheral {
  return {
    ...model,
    maxNotificationBytes: MAX_NOTIFICATION_BYTES,
    powerStore: connector.powerStore,
    openSession: (link) => startAdapterSession(clock, model, connector, link),
  };
}
