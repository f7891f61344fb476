/** Index of each key's value in the array that the scanner fills for a block. */
export const SRT_KEY_INDEXES = {
  latitude: 0,
  longitude: 1,
  // The spelling of Mavic 2 firmware.
  longtitude: 1,
  abs_alt: 2,
  altitude: 2,
  speed: 3,
  rpm: 4,
  lean: 5,
  throttle: 6,
  coolant: 7,
  intake: 8,
  speed_obd: 9,
  heading: 10,
  fix_age_ms: 11,
  fix_accuracy: 12,
  flash: 13,
  flash_ms: 14,
  last_lap_start_ms: 15,
  last_lap_ms: 16,
  last_lap_kind: 17,
  last_lap_source: 18,
  utc_offset_min: 19,
  gate_lat: 20,
  gate_lon: 21,
  gate_heading: 22,
  gate_half_width: 23,
  lap: 24,
  laptime_ms: 25,
  // HH:MM:SS.mmm, which the scanner converts to milliseconds.
  laptime: 26,
} as const;

export const SRT_VALUE_COUNT = Math.max(...Object.values(SRT_KEY_INDEXES)) + 1;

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

export const VALUE_INDEX_BY_KEY_HASH: ReadonlyMap<number, number> = new Map(
  Object.entries(SRT_KEY_INDEXES).map(([key, valueIndex]) => [hashKey(key), valueIndex]),
);
