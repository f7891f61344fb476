import { encodeLatin1 } from '../bluetooth/latin1';
import type { Clock } from '../runtime/clock';
import type { Unsubscribe } from '../runtime/subscription';
import { createErrorReply, isResetMessage, parseReply, type Reply } from './replyParser';

const PROMPT = 0x3e;
const ASCII_CHARACTERS = Array.from({ length: 0x80 }, (_, code) => String.fromCharCode(code));
/** Eight ECUs with headers and spaces need about 320 characters. */
const MAX_REPLY_LENGTH = 1024;

const DEFAULT_TIMEOUT_MS = 1000;
/** A protocol search of 20 s, and the request after it. */
const SEARCH_TIMEOUT_MS = 22_000;
const COMMAND_TIMEOUTS_MS: Partial<Record<string, number>> = { ATZ: 3000, '0100': SEARCH_TIMEOUT_MS };
const RESPONSE_PENDING_TIMEOUT_MS = 5000;
/** After a timeout the prompt is awaited this much longer, because a write before it aborts the request. */
const LATE_PROMPT_TIMEOUT_MS = 1000;
const MIN_DEADLINE_MS = DEFAULT_TIMEOUT_MS + LATE_PROMPT_TIMEOUT_MS;

/** The ELM327 request-response protocol: one command at a time, each answered by text that ends in a prompt. */
export interface CommandChannel {
  /** Throws while another command is outstanding. */
  sendCommand: (command: string, onReply: (reply: Reply) => void) => void;
  /** `bytes` can end anywhere. */
  pushBytes: (bytes: Uint8Array) => void;
  /** No callback follows, and later commands are ignored. */
  close: Unsubscribe;
}

interface CommandChannelOptions {
  clock: Clock;
  writeBytes: (bytes: Uint8Array) => void;
  /** The adapter reset itself while no command was outstanding. */
  onIdleReset?: () => void;
}

interface PendingCommand {
  command: string;
  sentAtMs: number;
  onReply: (reply: Reply) => void;
  /** What to report if the command's own reply never arrives. */
  timeoutError: 'timeout' | 'unexpectedReply';
}

/** Progress lines in the text received so far extend the timeout. */
function computeTimeoutMs(command: string, text: string): number {
  const commandTimeoutMs = COMMAND_TIMEOUTS_MS[command] ?? DEFAULT_TIMEOUT_MS;
  const pendingMs = (text.match(/7F ?01 ?78/g)?.length ?? 0) * RESPONSE_PENDING_TIMEOUT_MS;
  return (
    (/SEARCHING|BUS ?INIT/.test(text) ? SEARCH_TIMEOUT_MS : commandTimeoutMs) + Math.min(pendingMs, SEARCH_TIMEOUT_MS)
  );
}

export function createCommandChannel({ clock, writeBytes, onIdleReset }: CommandChannelOptions): CommandChannel {
  const bytesByCommand = new Map<string, Uint8Array>();
  let pending: PendingCommand | null = null;
  let receivedText = '';
  /** One timer serves consecutive commands, because a timer for each is two calls to the OS. */
  let cancelTimer: Unsubscribe | undefined;
  let isClosed = false;

  function completeCommand({ onReply }: PendingCommand, reply: Reply): void {
    pending = null;
    onReply(reply);
  }

  function checkTimeout(): void {
    cancelTimer = undefined;
    if (pending === null) return;
    const deadlineMs = pending.sentAtMs + computeTimeoutMs(pending.command, receivedText) + LATE_PROMPT_TIMEOUT_MS;
    const remainingMs = deadlineMs - clock.getMonotonicMs();
    if (remainingMs >= 1) {
      cancelTimer = clock.setTimer(checkTimeout, Math.min(remainingMs, MIN_DEADLINE_MS));
    } else {
      receivedText = '';
      completeCommand(pending, createErrorReply(pending.timeoutError));
    }
  }

  /** Returns null for the reply to an earlier command. */
  function matchReply(pendingCommand: PendingCommand, text: string): Reply | null {
    const { command, sentAtMs } = pendingCommand;
    const reply = text.length < MAX_REPLY_LENGTH ? parseReply(command, text) : createErrorReply('malformedReply');
    if (reply.kind === 'error' && reply.error === 'unexpectedReply') {
      pendingCommand.timeoutError = reply.error;
      return null;
    }
    const elapsedMs = clock.getMonotonicMs() - sentAtMs;
    const isLate = elapsedMs > DEFAULT_TIMEOUT_MS && elapsedMs > computeTimeoutMs(command, text);
    return isLate && reply.kind === 'values' ? createErrorReply('lateReply') : reply;
  }

  return {
    sendCommand(command, onReply) {
      if (isClosed) return;
      if (pending !== null) throw new Error(`Cannot send ${command} while ${pending.command} is outstanding`);
      pending = { command, sentAtMs: clock.getMonotonicMs(), onReply, timeoutError: 'timeout' };
      cancelTimer ??= clock.setTimer(checkTimeout, MIN_DEADLINE_MS);
      let bytes = bytesByCommand.get(command);
      if (bytes === undefined) bytesByCommand.set(command, (bytes = encodeLatin1(`${command}\r`)));
      writeBytes(bytes);
    },
    pushBytes(bytes) {
      // The callback sends the next command, so it runs only after every byte that preceded that command is consumed.
      let reply: Reply | null = null;
      for (let index = 0, byteCount = bytes.length; index < byteCount; index++) {
        const byte = bytes[index];
        if (byte === PROMPT) {
          if (pending !== null && reply === null) reply = matchReply(pending, receivedText);
          else if (isResetMessage(receivedText) && pending?.command !== 'ATZ') reply = createErrorReply('adapterReset');
          receivedText = '';
        } else if (byte > 0 && byte < 0x80 && receivedText.length < MAX_REPLY_LENGTH) {
          receivedText += ASCII_CHARACTERS[byte];
        }
      }
      if (reply === null || isClosed) return;
      if (pending === null) onIdleReset?.();
      else completeCommand(pending, reply);
    },
    close() {
      isClosed = true;
      pending = null;
      cancelTimer?.();
    },
  };
}
