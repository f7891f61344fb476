import { CHANNEL_PIDS, type ObdChannel } from './pids';
import { hasError, type ObdValues, type Reply } from './replyParser';

/**
 * `pidPair`: two PIDs in one request, the most that fit one CAN frame beside rpm.
 * `responseCount`: a suffix that lets the adapter return as soon as every ECU has answered.
 * `shortTimeout`: ATAT2, which shortens that wait on an adapter without the suffix.
 */
type RequestForm = 'pidPair' | 'responseCount' | 'shortTimeout';

/** A form is in use while its score is positive, so one rejection or two misses end an unproven one. */
const INITIAL_SCORE = 1;
const MAX_SCORE = 4;
const SCORE_CHANGES = { complete: 0.125, missed: -0.5, rejected: -1 } as const;
const MAX_ECU_COUNT = 8;

export interface ObdRequest {
  channels: readonly ObdChannel[];
  command: string;
  /** `command` without the response count. */
  baseCommand: string;
  /** The form that a failure of this request counts against. */
  form: RequestForm | null;
}

/**
 * Clones report false versions, so each faster form is probed with real requests, after the plain form has worked,
 * and is kept for as long as this adapter answers it correctly.
 */
export interface RequestForms {
  canPairPids: () => boolean;
  buildRequest: (channels: readonly ObdChannel[]) => ObdRequest;
  recordReply: (request: ObdRequest, reply: Reply) => void;
  /** The command that changes the adapter's timing mode, when a change is due. */
  getTimingCommand: () => string | null;
  recordTimingReply: (reply: Reply) => void;
  /** A form that once worked reliably is probed again. One that never did is not, because it may crash the adapter. */
  recordAdapterReset: () => void;
}

/** Null unless every requested channel has a value: a pair that lost two bytes parses as a valid first PID. */
export function getCompleteValues({ channels }: Pick<ObdRequest, 'channels'>, reply: Reply): ObdValues | null {
  return reply.kind === 'values' && channels.every((channel) => reply.values[channel] !== undefined)
    ? reply.values
    : null;
}

function classifyReply(request: ObdRequest, reply: Reply): keyof typeof SCORE_CHANGES {
  if (getCompleteValues(request, reply) !== null) return 'complete';
  return reply.kind === 'values' || hasError(reply, 'noData') ? 'missed' : 'rejected';
}

export function createRequestForms(): RequestForms {
  const scores: Record<RequestForm, number> = {
    pidPair: INITIAL_SCORE,
    responseCount: INITIAL_SCORE,
    shortTimeout: INITIAL_SCORE,
  };
  /** By base command, because each PID has its own set of ECUs. */
  const responseCounts = new Map<string, number>();
  const provenForms = new Set<RequestForm>();
  let isShortTimeoutSet = false;
  let wasLastReplyComplete = false;

  function changeScore(form: RequestForm, change: number): void {
    scores[form] = Math.min(MAX_SCORE, scores[form] + change);
    if (scores[form] === MAX_SCORE) provenForms.add(form);
  }

  return {
    canPairPids: () => scores.pidPair > 0,
    buildRequest(channels) {
      let baseCommand = '01';
      for (const channel of channels) baseCommand += CHANNEL_PIDS[channel].pid;
      // After a failure the plain form is used, so that an unresponsive ECU does not count against the suffix.
      const responseCount =
        scores.responseCount > 0 && wasLastReplyComplete ? responseCounts.get(baseCommand) : undefined;
      if (responseCount !== undefined) {
        return { channels, baseCommand, command: baseCommand + responseCount, form: 'responseCount' };
      }
      const timingForm = isShortTimeoutSet && responseCounts.has(baseCommand) ? 'shortTimeout' : null;
      return {
        channels,
        baseCommand,
        command: baseCommand,
        form: timingForm ?? (channels.length > 1 ? 'pidPair' : null),
      };
    },
    recordReply(request, reply) {
      const { baseCommand, form } = request;
      const outcome = classifyReply(request, reply);
      wasLastReplyComplete = outcome === 'complete';
      if (form !== null) changeScore(form, SCORE_CHANGES[outcome]);
      if (!wasLastReplyComplete) responseCounts.delete(baseCommand);
      else if (reply.kind === 'values' && form !== 'responseCount' && reply.responseCount <= MAX_ECU_COUNT) {
        responseCounts.set(baseCommand, reply.responseCount);
      }
    },
    getTimingCommand() {
      const shouldUseShortTimeout = scores.responseCount <= 0 && scores.shortTimeout > 0;
      if (isShortTimeoutSet) return shouldUseShortTimeout ? null : 'ATAT1';
      return shouldUseShortTimeout && wasLastReplyComplete ? 'ATAT2' : null;
    },
    recordTimingReply(reply) {
      isShortTimeoutSet = !isShortTimeoutSet && reply.kind === 'acknowledgement';
      if (!isShortTimeoutSet) scores.shortTimeout = 0;
    },
    recordAdapterReset() {
      for (const form of provenForms) scores[form] = MAX_SCORE;
      responseCounts.clear();
      isShortTimeoutSet = false;
      wasLastReplyComplete = false;
    },
  };
}
