import type { Clock } from '../runtime/clock';
import type { CommandChannel } from './commandChannel';
import type { EngineChannels } from './engineChannels';
import { OBD_CHANNELS, type ObdChannel } from './pids';
import { createPollSchedule } from './pollSchedule';
import { hasError, type Reply } from './replyParser';
import { getCompleteValues, type ObdRequest, type RequestForms } from './requestForms';

/** Exceeds the time for which an ECU does not respond while the engine cranks. */
const DATA_TIMEOUT_MS = 2000;

interface ChannelPollerOptions {
  clock: Clock;
  sendCommand: CommandChannel['sendCommand'];
  requestForms: RequestForms;
  engineChannels: EngineChannels;
  expectedChannels: readonly ObdChannel[];
  /** Runs the next step now, or when sampling resumes. */
  runWhenSampling: (runStep: () => void) => void;
  /** `interrupted`: the values stopped, or the adapter reset itself. `unanswered`: no value ever arrived. */
  onEnd: (reason: 'interrupted' | 'unanswered') => void;
}

/** The adapter could not reach any ECU, so another PID would only repeat the protocol search. */
export function isBusFailure(reply: Reply): boolean {
  return reply.kind === 'error' && ['unableToConnect', 'busInitError', 'busError'].includes(reply.error);
}

/** Requests the channels back to back until the ECU stops answering. */
export function pollChannels(options: ChannelPollerOptions): void {
  const { clock, sendCommand, requestForms, engineChannels, expectedChannels } = options;
  const startMs = clock.getMonotonicMs();
  const schedule = createPollSchedule({ expectedChannels, hasAnswered: engineChannels.hasAnswered, startMs });
  let lastValueMs = -Infinity;
  let failureCount = 0;

  function sendNextCommand(): void {
    const timingCommand = requestForms.getTimingCommand();
    if (timingCommand !== null) return sendCommand(timingCommand, handleTimingReply);
    const channels = schedule.selectChannels(clock.getMonotonicMs(), requestForms.canPairPids());
    const request = requestForms.buildRequest(channels);
    sendCommand(request.command, (reply) => handleReply(request, reply));
  }

  function handleTimingReply(reply: Reply): void {
    requestForms.recordTimingReply(reply);
    sendNextCommand();
  }

  function handleReply(request: ObdRequest, reply: Reply): void {
    const nowMs = clock.getMonotonicMs();
    requestForms.recordReply(request, reply);
    const values = getCompleteValues(request, reply);
    schedule.recordResult(request.channels, values !== null, nowMs);
    if (values !== null) {
      lastValueMs = nowMs;
      failureCount = 0;
      engineChannels.publishValues(request.channels, values);
    } else {
      const isAdapterReset = hasError(reply, 'adapterReset');
      const isEveryChannelUnanswered = ++failureCount >= OBD_CHANNELS.length || isBusFailure(reply);
      if (isAdapterReset || (isEveryChannelUnanswered && nowMs - lastValueMs > DATA_TIMEOUT_MS)) {
        return options.onEnd(isAdapterReset || lastValueMs >= startMs ? 'interrupted' : 'unanswered');
      }
      engineChannels.markUnsupported(request.channels);
    }
    options.runWhenSampling(sendNextCommand);
  }

  engineChannels.markUnsupported(OBD_CHANNELS.filter((channel) => !expectedChannels.includes(channel)));
  sendNextCommand();
}
