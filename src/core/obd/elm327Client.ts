import type { DeviceUsage } from '../bluetooth/deviceUsage';
import type { ProtocolSession, SerialPort } from '../bluetooth/serialConnection';
import { clampValue } from '../runtime/clampValue';
import type { Clock } from '../runtime/clock';
import type { Logger } from '../runtime/logger';
import type { ReadonlyStore } from '../runtime/store';
import { combineSubscriptions, type Unsubscribe } from '../runtime/subscription';
import { isBusFailure, pollChannels } from './channelPoller';
import { createCommandChannel } from './commandChannel';
import type { EngineChannels } from './engineChannels';
import { OBD_CHANNELS } from './pids';
import { createErrorReply, hasError, type Reply } from './replyParser';
import { createRequestForms } from './requestForms';

/** Reset, echo off, line feeds off, automatic protocol, spaces off. A clone may reject any of them. */
const INITIALIZATION_COMMANDS = ['ATZ', 'ATE0', 'ATL0', 'ATSP0', 'ATS0'];
/** Changes nothing. Its OK cannot be mistaken for data, so it marks the end of any late replies. */
const BARRIER_COMMAND = 'ATE0';
/** A sleeping adapter loses the command that wakes it. */
const MAX_INITIALIZATION_ATTEMPT_COUNT = 2;
/** Lets the supply voltage recover after cranking. */
const RESTART_DELAY_MS = 250;
const SESSION_RETRY_DELAY_MS = 2000;
const MIN_PARKED_RETRY_DELAY_MS = 5000;
const MAX_PARKED_RETRY_DELAY_MS = 60_000;

interface Elm327ClientDependencies {
  clock: Clock;
  usageStore: ReadonlyStore<DeviceUsage>;
  engineChannels: EngineChannels;
  logger: Logger;
}

/**
 * Initializes the adapter, finds the vehicle's channels and polls them. Every failure has the same recovery, a new
 * initialization from ATZ, because after a brownout or a bus error only ATZ makes every adapter repeat the protocol search.
 */
export function startElm327Client(serialPort: SerialPort, dependencies: Elm327ClientDependencies): ProtocolSession {
  const { clock, usageStore, engineChannels, logger } = dependencies;
  const channel = createCommandChannel({ clock, writeBytes: serialPort.writeBytes, onIdleReset: restartClient });
  const requestForms = createRequestForms();
  let failedInitializationCount = 0;
  let unresponsiveSinceMs: number | null = null;
  let cancelWait: Unsubscribe | undefined;
  let isStopped = false;

  /** Runs `runStep` after `delayMs`, or earlier when sampling or a session starts. Null waits only for those. */
  function waitForUsage(delayMs: number | null, runStep: () => void): void {
    cancelWait?.();
    if (isStopped) return;
    const endWait = (): void => {
      cancelWait?.();
      runWhenSampling(runStep);
    };
    const unsubscribe = usageStore.subscribe((usage, previous) => {
      if ((usage.isSampling && !previous.isSampling) || (usage.isInSession && !previous.isInSession)) endWait();
    });
    cancelWait = delayMs === null ? unsubscribe : combineSubscriptions(unsubscribe, clock.setTimer(endWait, delayMs));
  }

  function runWhenSampling(runStep: () => void): void {
    if (usageStore.getState().isSampling) runStep();
    else waitForUsage(null, runStep);
  }

  /** After a command without a reply of its own, waits for the barrier so that the next command gets the right one. */
  function sendSynchronizedCommand(command: string, onReply: (reply: Reply) => void): void {
    channel.sendCommand(command, (reply) => {
      if (!hasError(reply, 'timeout') && !hasError(reply, 'unexpectedReply')) return onReply(reply);
      channel.sendCommand(BARRIER_COMMAND, ({ kind }) =>
        onReply(kind === 'acknowledgement' ? reply : createErrorReply('adapterReset')),
      );
    });
  }

  function restartClient(): void {
    if (engineChannels.store.getState().ecuStatus === 'live') {
      logger.warn('OBD values stopped; initializing the adapter again');
      engineChannels.setEcuStatus('searching');
    }
    unresponsiveSinceMs = null;
    waitForUsage(RESTART_DELAY_MS, initializeAdapter);
  }

  function initializeAdapter(commandIndex = 0, hasAnswered = false): void {
    const command = INITIALIZATION_COMMANDS[commandIndex];
    channel.sendCommand(command, (reply) => {
      const isAdapter = hasAnswered || reply.kind !== 'error';
      const isLastCommand = commandIndex === INITIALIZATION_COMMANDS.length - 1;
      if (isAdapter) serialPort.confirmDevice();
      if (hasError(reply, 'adapterReset')) return restartClient();
      if (!isAdapter && (isLastCommand || hasError(reply, 'timeout'))) return handleInitializationFailure(command);
      if (!isLastCommand) return initializeAdapter(commandIndex + 1, isAdapter);
      failedInitializationCount = 0;
      requestForms.recordAdapterReset();
      sendSynchronizedCommand('0100', handleSupportReply);
    });
  }

  function handleInitializationFailure(command: string): void {
    if (++failedInitializationCount < MAX_INITIALIZATION_ATTEMPT_COUNT) initializeAdapter();
    else serialPort.reportUnresponsive(`No ELM327 reply to ${command} in ${failedInitializationCount} attempts`);
  }

  function handleSupportReply(reply: Reply): void {
    if (hasError(reply, 'adapterReset')) return restartClient();
    if (isBusFailure(reply)) engineChannels.setEcuStatus('ignitionOff');
    const supportedChannels = reply.kind === 'support' ? reply.supportedChannels : OBD_CHANNELS;
    const hasChannels = supportedChannels.length > 0;
    pollChannels({
      clock,
      sendCommand: sendSynchronizedCommand,
      requestForms,
      engineChannels,
      expectedChannels: hasChannels ? supportedChannels : OBD_CHANNELS,
      runWhenSampling,
      onEnd(reason) {
        if (reason === 'interrupted') return restartClient();
        engineChannels.setEcuStatus(hasChannels ? 'ignitionOff' : 'noChannels');
        waitForUsage(computeRetryDelayMs(), initializeAdapter);
      },
    });
  }

  /** Outside a session, the delay grows with the time since the ECU's last response, so that a parked vehicle's adapter can sleep. */
  function computeRetryDelayMs(): number {
    unresponsiveSinceMs ??= clock.getMonotonicMs();
    if (usageStore.getState().isInSession) return SESSION_RETRY_DELAY_MS;
    const unresponsiveMs = clock.getMonotonicMs() - unresponsiveSinceMs;
    return clampValue(unresponsiveMs / 2, MIN_PARKED_RETRY_DELAY_MS, MAX_PARKED_RETRY_DELAY_MS);
  }

  initializeAdapter();
  return {
    pushBytes: channel.pushBytes,
    stop() {
      isStopped = true;
      cancelWait?.();
      channel.close();
      engineChannels.clearChannels();
    },
  };
}
