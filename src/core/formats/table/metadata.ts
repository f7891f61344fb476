import { convertToFiniteOrNull } from '../../runtime/finiteNumber';
import { formatLocalIsoTime, padInteger } from '../../telemetry/formatting';
import { isValidPosition, type GeoPoint } from '../../telemetry/geodesy';
import { LAP_KINDS, LAP_SOURCES, type Gate, type Lap } from '../../telemetry/lap';
import type { TelemetryLog } from '../../telemetry/telemetryLog';
import type { LapRecord } from '../lapRecord';
import { parseClockTimeMs, parseDateTime, parseIsoTimeMs, parseUtcOffsetMin, type DateTime } from '../timeParsers';

/** Bounds the memory for a file that consists of comments. */
const MAX_ENTRY_COUNT = 20_000;
const TRACK_NAME_KEYS = ['track name', 'track', 'venue'];
const NAME_KEYS = ['session', 'session title', ...TRACK_NAME_KEYS, 'name'];
const OWN_LAP_PATTERN = /^(\d+\.\d{3}) s from (-?\d+\.\d{3}) s (\w+) (\w+)$/;

/** A file's `Key: value` lines, by lowercase key. */
export type MetadataEntries = Map<string, string>;

/** What our own exports state, so that they read back as the same session. Times are in recording time. */
export interface RecordingMetadata {
  startEpochMs: number | null;
  utcOffsetMin: number | null;
  durationMs: number;
  /** Where GPX and VBO end, which have no rows without a fix. */
  lastFixMs: number;
  laps: LapRecord[];
  flashTimesMs: number[];
  gate: Gate | null;
}

export interface Metadata {
  name: string | null;
  trackName: string | undefined;
  /** The header's date and time, which can precede the first row. */
  headerTime: DateTime | null;
  /** The time that the rows span in the whole file. */
  statedDurationMs: number | undefined;
  /** TrackAddict's start/finish point. */
  gatePoint: GeoPoint | null;
  /** AiM's crossing times on the file's time axis. */
  beaconTimesMs: number[];
  /** TrackAddict's and RaceBox's lap times, which are more exact than their lap columns. */
  durationMsByLapNumber: Map<number, number>;
  recording: RecordingMetadata | null;
}

/** The first value of a key counts. */
export function addMetadataLine(entries: MetadataEntries, line: string): void {
  const colonIndex = line.indexOf(':');
  const key = line.slice(0, colonIndex).trim().toLowerCase().replace(/\s+/g, ' ');
  const value = line.slice(colonIndex + 1).trim();
  if (colonIndex > 0 && value !== '' && entries.size < MAX_ENTRY_COUNT && !entries.has(key)) entries.set(key, value);
}

function listNumbers(text = ''): number[] {
  return (text.match(/-?\d{1,9}(?:[.,]\d+)?(?:e[+-]?\d\d?)?/gi) ?? []).map((number) =>
    Number(number.replace(',', '.')),
  );
}

function listTimesMs(secondsText?: string): number[] {
  return listNumbers(secondsText).map((timeS) => Math.round(timeS * 1000));
}

function listLapEntries(entries: MetadataEntries): [lapNumber: number, value: string][] {
  return [...entries].filter(([key]) => /^lap \d+$/.test(key)).map(([key, value]) => [Number(key.slice(4)), value]);
}

function parseOwnLap(text: string): LapRecord | null {
  const match = OWN_LAP_PATTERN.exec(text);
  if (match === null) return null;
  const [durationMs, startMs] = listTimesMs(text);
  const kind = LAP_KINDS.find((name) => name === match[3]) ?? 'excluded';
  return { startMs, durationMs, kind, source: LAP_SOURCES.find((name) => name === match[4]) ?? 'manual' };
}

function parseRecordingMetadata(entries: MetadataEntries): RecordingMetadata | null {
  const [durationMs] = listTimesMs(entries.get('recording duration'));
  if (!(durationMs >= 0)) return null;
  const startText = entries.get('recording start') ?? '';
  const startEpochMs = parseIsoTimeMs(startText);
  const [latitudeDeg, longitudeDeg, headingDeg, halfWidthM] = listNumbers(entries.get('gate'));
  const hasGate = isValidPosition(latitudeDeg, longitudeDeg) && headingDeg >= 0 && halfWidthM > 0;
  return {
    startEpochMs: convertToFiniteOrNull(startEpochMs),
    utcOffsetMin: Number.isNaN(startEpochMs) ? null : parseUtcOffsetMin(startText),
    durationMs,
    lastFixMs: listTimesMs(entries.get('last fix'))[0] ?? durationMs,
    laps: listLapEntries(entries).flatMap(([, value]) => parseOwnLap(value) ?? []),
    flashTimesMs: listTimesMs(entries.get('flashes')),
    gate: hasGate ? { latitudeDeg, longitudeDeg, headingDeg, halfWidthM } : null,
  };
}

function findEntry(entries: MetadataEntries, keys: readonly string[]): string | undefined {
  return keys.map((key) => entries.get(key)).find((value) => value !== undefined);
}

/** RaceBox, RaceChrono, VBO and MoTeC headers are day first. AiM's is in the form of the PC that exported it. */
function parseHeaderTime(entries: MetadataEntries): DateTime | null {
  const utcTime = parseDateTime(findEntry(entries, ['date utc', 'created', 'file created on']) ?? '', true);
  if (utcTime !== null) return { ...utcTime, isLocal: false };
  const [date = '', time = ''] = ['date', 'time'].map((key) => findEntry(entries, [`log ${key}`, key]));
  return parseDateTime(`${date} ${time}`, entries.has('log date'));
}

export function parseMetadata(entries: MetadataEntries): Metadata {
  const [latitudeDeg, longitudeDeg] = listNumbers(entries.get('end point'));
  return {
    name: findEntry(entries, NAME_KEYS) ?? null,
    trackName: findEntry(entries, TRACK_NAME_KEYS),
    statedDurationMs:
      parseClockTimeMs(/^[\d:.,]{1,15}(?= s$|$)/.exec(entries.get('duration') ?? '')?.[0] ?? '') || undefined,
    headerTime: parseHeaderTime(entries),
    gatePoint: isValidPosition(latitudeDeg, longitudeDeg) ? { latitudeDeg, longitudeDeg } : null,
    beaconTimesMs: listTimesMs(entries.get('beacon markers')),
    durationMsByLapNumber: new Map(
      listLapEntries(entries).map(([lapNumber, value]) => [lapNumber, parseClockTimeMs(value.split(' ')[0])]),
    ),
    recording: parseRecordingMetadata(entries),
  };
}

function formatSeconds(timeMs: number): string {
  return `${(timeMs / 1000).toFixed(3)} s`;
}

function formatStartTime(startEpochMs: number, utcOffsetMin: number | null): string {
  const localTime = formatLocalIsoTime(startEpochMs, utcOffsetMin ?? 0);
  if (utcOffsetMin === null) return `${localTime}Z`;
  const offsetMin = Math.abs(utcOffsetMin);
  const offset = `${padInteger(Math.floor(offsetMin / 60), 2)}:${padInteger(offsetMin % 60, 2)}`;
  return `${localTime}${utcOffsetMin < 0 ? '-' : '+'}${offset}`;
}

function formatGate({ latitudeDeg, longitudeDeg, headingDeg, halfWidthM }: Gate): string {
  const position = `${latitudeDeg.toFixed(7)} ${longitudeDeg.toFixed(7)}`;
  return `${position} heading ${headingDeg.toFixed(1)} deg half width ${halfWidthM.toFixed(1)} m`;
}

function formatLap({ index, startMs, durationMs, kind, source }: Lap): string {
  return `Lap ${index}: ${formatSeconds(durationMs)} from ${formatSeconds(startMs)} ${kind} ${source}`;
}

/** Replaces the characters that would end a line or that XML forbids. */
export function flattenName(name: string): string {
  return name.replace(/[\x00-\x1f\x7f-\x9f\u2028\u2029\ufffe\uffff]+/g, ' ').trim();
}

/** The lines from which `parseMetadata` restores `name` and `recording`. */
export function formatMetadataLines(log: TelemetryLog, name: string): string[] {
  const { startEpochMs, gate, flashTimesMs } = log;
  return [
    `Session: ${flattenName(name)}`,
    ...(startEpochMs === null ? [] : [`Recording start: ${formatStartTime(startEpochMs, log.utcOffsetMin)}`]),
    `Recording duration: ${formatSeconds(log.durationMs)}`,
    ...Array.from(log.fixes.timeMs.subarray(-1), (timeMs) => `Last fix: ${formatSeconds(timeMs)}`),
    ...(gate === null ? [] : [`Gate: ${formatGate(gate)}`]),
    ...(flashTimesMs.length === 0 ? [] : [`Flashes: ${flashTimesMs.map(formatSeconds).join(' ')}`]),
    ...log.laps.map(formatLap),
  ];
}
