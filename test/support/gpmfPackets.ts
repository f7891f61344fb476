const SAMPLES_PER_PACKET = 10;
const GPS9_EPOCH_MS = Date.UTC(2000, 0, 1);

/** One GPMF entry: key, type, the size of an item, the item count, and the data padded to four bytes. */
function encodeEntry(key, type, itemSize, data) {
  const header = Buffer.from(`${key}${type}\0\0\0`, 'latin1');
  header.writeUInt8(itemSize, 5);
  header.writeUInt16BE(data.length / itemSize, 6);
  return Buffer.concat([header, Buffer.from(data)], 8 + 4 * Math.ceil(data.length / 4));
}

const encodeIntegers = (values) => Buffer.from(Int32Array.from(values, Math.round).buffer).swap32();
const encodeContainer = (key, entries) => encodeEntry(key, '\0', 4, Buffer.concat(entries));

function encodePacket(fixes, epochMs, streamKey) {
  const scales = [1e7, 1e7, 1000, 1000, 100];
  const fixType = fixes.includes(null) ? 0 : 3;
  const rows = fixes.map((fix, index) => {
    const values = fix === null ? [40, -128, 0, 0, 0] : [fix.latitudeDeg, fix.longitudeDeg, 100, fix.speedKmh / 3.6, 0];
    const sinceEpochMs = epochMs + (1000 * index) / SAMPLES_PER_PACKET - GPS9_EPOCH_MS;
    const timeAndQuality = [Math.floor(sinceEpochMs / 864e5), sinceEpochMs % 864e5, (150 << 16) + fixType];
    return [...values.map((value, column) => value * scales[column]), ...(streamKey === 'GPS9' ? timeAndQuality : [])];
  });
  const headers =
    streamKey === 'GPS9'
      ? [
          encodeEntry('TYPE', 'c', 9, 'lllllllSS'),
          encodeEntry('SCAL', 'l', 4, encodeIntegers([...scales, 1, 1000, 100, 1])),
        ]
      : [
          encodeEntry('GPSF', 'L', 4, encodeIntegers([fixType])),
          encodeEntry('GPSU', 'U', 16, new Date(epochMs).toISOString().replace(/^20|[-:TZ]/g, '')),
          encodeEntry('GPSP', 'S', 2, [0, 150]),
          encodeEntry('SCAL', 'l', 4, encodeIntegers(scales)),
        ];
  const stream = encodeContainer('STRM', [
    encodeEntry('STNM', 'c', 3, 'GPS'),
    ...headers,
    encodeEntry(streamKey, streamKey === 'GPS9' ? '?' : 'l', 4 * rows[0].length, encodeIntegers(rows.flat())),
  ]);
  // The name's length makes the packet a whole number of RGB pixels.
  const name = 'HERO'.padEnd(12 - ((stream.length + 28) % 12) || 12);
  return encodeContainer('DEVC', [
    encodeEntry('DVID', 'L', 4, encodeIntegers([1])),
    encodeEntry('DVNM', 'c', name.length, name),
    stream,
  ]);
}

/** One packet a second. `getFix(videoMs)` is null without a fix. */
export function encodeGpmfPackets({ durationS, startEpochMs, getFix, streamKey }) {
  return Array.from({ length: durationS }, (_, second) => {
    const fixes = Array.from({ length: SAMPLES_PER_PACKET }, (_, index) =>
      getFix(1000 * (second + index / SAMPLES_PER_PACKET)),
    );
    return encodePacket(fixes, startEpochMs + 1000 * second, streamKey);
  });
}
