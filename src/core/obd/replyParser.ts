import {
  CHANNEL_PIDS,
  getDataByteCount,
  listSupportedChannels,
  OBD_CHANNELS,
  SUPPORT_PID,
  type ObdChannel,
} from './pids';

/** The adapter's messages, without spaces. The first match wins, and discards any data in the same reply. */
const ERROR_PATTERNS = [
  ['adapterReset', /LVRESET|ERR94|ELM327/],
  ['internalError', /ERR\d\d/],
  ['dataError', /DATAERROR|RXERROR/],
  ['bufferFull', /BUFFERFULL/],
  ['busInitError', /BUSINIT:?\.*ERROR/],
  ['busError', /CANERROR|BUSBUSY|BUSERROR|FBERROR/],
  ['unableToConnect', /UNABLETOCONNECT/],
  ['stopped', /STOPPED/],
  ['noData', /NODATA/],
  ['unknownCommand', /\?/],
] as const;

/** `unexpectedReply` answers an earlier command. `lateReply` and `timeout` come from the command channel. */
type ReplyError =
  | (typeof ERROR_PATTERNS)[number][0]
  | 'negativeResponse'
  | 'malformedReply'
  | 'unexpectedReply'
  | 'lateReply'
  | 'timeout';

export type ObdValues = Partial<Record<ObdChannel, number>>;

export type Reply =
  | { kind: 'values'; values: ObdValues; /** One per answering ECU. */ responseCount: number }
  | { kind: 'support'; supportedChannels: ObdChannel[] }
  | { kind: 'identity'; identity: string }
  | { kind: 'acknowledgement' }
  | { kind: 'error'; error: ReplyError };

interface PidValue {
  pid: string;
  rawValue: number;
}

/** The compact reply to a command: one ECU's values in the order of the request, without echo, header or spaces. */
interface ReplyLayout {
  pattern: RegExp;
  fields: { channel: ObdChannel; startOffset: number; endOffset: number }[];
}

/** Null for a command that requests no channel. */
const layoutsByCommand = new Map<string, ReplyLayout | null>();
const CHANNELS_BY_PID = new Map(OBD_CHANNELS.map((channel) => [CHANNEL_PIDS[channel].pid, channel]));
const PROGRESS_PATTERN = /SEARCHING\.*|BUSINIT:?\.*(?:OK)?/g;
/** 11-bit CAN, 29-bit CAN, and K-line with its checksum. Another app can program an adapter to print headers. */
const HEADER_PATTERN = /^(?:7E[89A-F]|18DAF1..)0[1-7](.+)$|^(?:8.F1|486B)..(.+)..$/;
const POSITIVE_RESPONSE_PATTERN = /^41(?:[0-9A-F]{2}){2,}$/;
const PADDING_PATTERN = /^(00|55|AA|CC|FF)\1*$/;
const CAN_FRAME_DIGIT_COUNT = 14;
const NEGATIVE_RESPONSE_PREFIX = '7F01';
const RESPONSE_PENDING_PREFIX = '7F0178';

export function createErrorReply(error: ReplyError): Reply {
  return { kind: 'error', error };
}

export function hasError(reply: Reply, error: ReplyError): boolean {
  return reply.kind === 'error' && reply.error === error;
}

function findError(compactText: string): ReplyError | undefined {
  return ERROR_PATTERNS.find(([, pattern]) => pattern.test(compactText))?.[0];
}

/** `command` is `01`, the PIDs, and optionally one digit for the response count. */
function isPidRequested(command: string, pid: string): boolean {
  for (let offset = 2; offset + 2 <= command.length; offset += 2) if (command.startsWith(pid, offset)) return true;
  return false;
}

/** Returns nothing unless `response` is whole: requested PIDs with all their bytes, then at most CAN padding. */
function readPidValues(command: string, response: string): PidValue[] {
  const pidValues: PidValue[] = [];
  const requestedCount = (command.length >> 1) - 1;
  let offset = 2;
  while (offset < response.length && pidValues.length < requestedCount) {
    const pid = response.slice(offset, offset + 2);
    if (!isPidRequested(command, pid)) break;
    const endOffset = offset + 2 + 2 * getDataByteCount(pid);
    if (endOffset > response.length) return [];
    pidValues.push({ pid, rawValue: parseInt(response.slice(offset + 2, endOffset), 16) });
    offset = endOffset;
  }
  const isWhole =
    offset === response.length ||
    response.length === CAN_FRAME_DIGIT_COUNT ||
    PADDING_PATTERN.test(response.slice(offset));
  return isWhole ? pidValues : [];
}

/** Support is the union over the ECUs; a channel takes the first ECU's value. */
function combinePidValues(pidValues: PidValue[], responseCount: number): Reply {
  if (pidValues[0].pid === SUPPORT_PID) {
    const supportMask = pidValues.reduce((mask, { rawValue }) => mask | rawValue, 0);
    return { kind: 'support', supportedChannels: listSupportedChannels(supportMask) };
  }
  const values: ObdValues = {};
  for (const { pid, rawValue } of pidValues) {
    const channel = CHANNELS_BY_PID.get(pid);
    if (channel !== undefined) values[channel] ??= CHANNEL_PIDS[channel].decodeValue(rawValue);
  }
  return { kind: 'values', values, responseCount };
}

function parseResponseLines(command: string, lines: readonly string[]): Reply {
  let pidValues: PidValue[] = [];
  let responseCount = 0;
  let error: ReplyError = 'malformedReply';
  for (const line of lines) {
    const response = line.startsWith('41') ? line : line.replace(HEADER_PATTERN, '$1$2');
    if (POSITIVE_RESPONSE_PATTERN.test(response)) {
      if (isPidRequested(command, response.slice(2, 4))) responseCount++;
      else error = 'unexpectedReply';
      pidValues = pidValues.concat(readPidValues(command, response));
    } else if (response.startsWith(NEGATIVE_RESPONSE_PREFIX) && !response.startsWith(RESPONSE_PENDING_PREFIX)) {
      responseCount++;
      error = 'negativeResponse';
    }
  }
  return pidValues.length === 0 ? createErrorReply(error) : combinePidValues(pidValues, responseCount);
}

function listNonemptyLines(text: string): string[] {
  return text.match(/[^\r\n]+/g) ?? [];
}

function parseObdReply(command: string, compactText: string): Reply {
  if (!/[^0-9A-F\r\n]/.test(compactText)) return parseResponseLines(command, listNonemptyLines(compactText));
  const error = findError(compactText);
  if (error !== undefined) return createErrorReply(error);
  return parseResponseLines(command, listNonemptyLines(compactText.replace(PROGRESS_PATTERN, '')));
}

function parseAtReply(command: string, text: string, compactText: string): Reply {
  const identity = command === 'ATZ' ? listNonemptyLines(text).find((line) => /ELM|OBD|\d\.\d/i.test(line)) : undefined;
  if (identity !== undefined) return { kind: 'identity', identity: identity.trim() };
  const error = findError(compactText);
  if (error === 'adapterReset' || error === 'unknownCommand') return createErrorReply(error);
  // An AT command does not use the vehicle's bus, so data and bus errors belong to an earlier request.
  if (error !== undefined || /^[0-9A-F]{6,}$/m.test(compactText)) return createErrorReply('unexpectedReply');
  if (!/OK$/m.test(compactText)) return createErrorReply('malformedReply');
  return command === 'ATZ' ? createErrorReply('unexpectedReply') : { kind: 'acknowledgement' };
}

function buildLayout(command: string): ReplyLayout | null {
  if (!command.startsWith('01')) return null;
  const fields: ReplyLayout['fields'] = [];
  let source = '^41';
  for (let offset = 2; offset + 2 <= command.length; offset += 2) {
    const pid = command.slice(offset, offset + 2);
    const channel = CHANNELS_BY_PID.get(pid);
    if (channel === undefined) return null;
    const digitCount = 2 * getDataByteCount(pid);
    const startOffset = (fields.at(-1)?.endOffset ?? 2) + 2;
    fields.push({ channel, startOffset, endOffset: startOffset + digitCount });
    source += `${pid}[0-9A-F]{${digitCount}}`;
  }
  return { pattern: new RegExp(`${source}\\r+$`), fields };
}

/** A fast path for up to 100 replies a second. Null for any text but the compact reply. */
function parseCompactReply(command: string, text: string): Reply | null {
  let layout = layoutsByCommand.get(command);
  if (layout === undefined) layoutsByCommand.set(command, (layout = buildLayout(command)));
  if (!layout?.pattern.test(text)) return null;
  const values: ObdValues = {};
  for (const { channel, startOffset, endOffset } of layout.fields)
    values[channel] = CHANNEL_PIDS[channel].decodeValue(parseInt(text.slice(startOffset, endOffset), 16));
  return { kind: 'values', values, responseCount: 1 };
}

/** Interprets the text before a prompt. Echo, spaces and either line ending are accepted whatever was configured. */
export function parseReply(command: string, text: string): Reply {
  const compactReply = parseCompactReply(command, text);
  if (compactReply !== null) return compactReply;
  const compactText = text.replace(/ /g, '').toUpperCase();
  return command.startsWith('AT') ? parseAtReply(command, text, compactText) : parseObdReply(command, compactText);
}

/** For unsolicited text. */
export function isResetMessage(text: string): boolean {
  return findError(text.replace(/ /g, '')) === 'adapterReset';
}
