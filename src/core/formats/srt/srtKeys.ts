import { CHANNELS, LOG_CHANNELS, type LogChannel } from '../../telemetry/channels';

/** The keys that are not channels. The scanner converts `laptime` from HH:MM:SS.mmm to milliseconds. */
const KEYS = [
  'latitude',
  'longitude',
  'abs_alt',
  'heading',
  'fix_age_ms',
  'fix_accuracy',
  'flash',
  'flash_ms',
  'last_lap_start_ms',
  'last_lap_ms',
  'last_lap_kind',
  'last_lap_source',
  'utc_offset_min',
  'duration_ms',
  'gate_lat',
  'gate_lon',
  'gate_heading',
  'gate_half_width',
  'lap',
  'laptime_ms',
  'laptime',
] as const;

/** Index of each key's value in the array that the scanner fills for a block. The channels follow. */
export const SRT_KEY_INDEXES = Object.fromEntries(KEYS.map((key, index) => [key, index])) as Record<
  (typeof KEYS)[number],
  number
>;

export const SRT_VALUE_COUNT = KEYS.length + LOG_CHANNELS.length;

export function getChannelValueIndex(channel: LogChannel): number {
  return KEYS.length + LOG_CHANNELS.indexOf(channel);
}

/** The scanner hashes a key as it reads it, so that it allocates no strings. */
export const KEY_HASH_MULTIPLIER = 31;
/** ORed into a byte, it makes a letter lowercase. */
export const LOWERCASE_BIT = 0x20;
/** Keeps a hash within the engines' small-integer range. */
export const KEY_HASH_MASK = 0x1ffffff;

function hashKey(key: string): number {
  return [...key].reduce(
    (hash, character) => (hash * KEY_HASH_MULTIPLIER + (character.charCodeAt(0) | LOWERCASE_BIT)) & KEY_HASH_MASK,
    0,
  );
}

export const VALUE_INDEX_BY_KEY_HASH: ReadonlyMap<number, number> = new Map([
  ...[...KEYS, ...LOG_CHANNELS.map((channel) => CHANNELS[channel].srtKey)].map(
    (key, index) => [hashKey(key), index] as const,
  ),
  // The spellings of Mavic 2 firmware.
  [hashKey('longtitude'), SRT_KEY_INDEXES.longitude],
  [hashKey('altitude'), SRT_KEY_INDEXES.abs_alt],
]);
