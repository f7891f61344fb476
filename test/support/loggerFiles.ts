import { formatNmeaSentence } from '../../dev/devices/fixEncoders';
import type { GeneratedRide } from '../../dev/ride/generateRide';
import { createLocalProjection, type GeoPoint } from '../../src/core/telemetry/geodesy';
import type { Gate } from '../../src/core/telemetry/lap';
import { KMH_PER_MPH, KMH_PER_MPS, METERS_PER_FOOT, RAD_PER_DEG } from '../../src/core/telemetry/units';

/** One fix of a generated ride, with the engine's latest values. */
interface LoggerRow extends GeoPoint {
  timeMs: number;
  altitudeM: number;
  speedKmh: number;
  headingDeg: number;
  leanDeg: number;
  rpm: number;
  /** 0 before the first crossing. */
  lapNumber: number;
}

export interface LoggedRide extends Pick<GeneratedRide, 'gate' | 'crossingTimesMs'> {
  startEpochMs: number;
  rows: LoggerRow[];
}

/** Keeps every `fixStep`th fix of the ride's 25 Hz. */
export function logRide({ ride, gate, crossingTimesMs }: GeneratedRide, fixStep = 1): LoggedRide {
  const rows: LoggerRow[] = [];
  let [fixCount, rpm] = [0, 0];
  ride.t_ms.forEach((timeMs, index) => {
    rpm = ride.rpm[index] || rpm;
    if (Number.isNaN(ride.latitude_deg[index]) || fixCount++ % fixStep !== 0) return;
    rows.push({
      timeMs,
      latitudeDeg: ride.latitude_deg[index],
      longitudeDeg: ride.longitude_deg[index],
      altitudeM: ride.altitude_m[index],
      speedKmh: ride.speed_mps[index] * KMH_PER_MPS,
      headingDeg: ride.heading_deg[index] || 0,
      leanDeg: ride.reference_lean_deg[index] || 0,
      rpm: Math.round(rpm),
      lapNumber: crossingTimesMs.filter((crossingMs) => crossingMs <= timeMs).length,
    });
  });
  return { startEpochMs: Date.UTC(2026, 5, 4, 9, 3), rows, gate, crossingTimesMs };
}

const formatSeconds = (timeMs: number): string => (timeMs / 1000).toFixed(3);
const formatIsoTime = (epochMs: number): string => new Date(epochMs).toISOString();
const formatTimeOfDay = (epochMs: number): string => formatIsoTime(epochMs).slice(11, 22).replaceAll(':', '');
const formatDayFirst = (epochMs: number): string => formatIsoTime(epochMs).slice(0, 10).split('-').reverse().join('/');
const formatPosition = (point: GeoPoint): string => `${point.latitudeDeg.toFixed(7)},${point.longitudeDeg.toFixed(7)}`;
const formatMps = ({ speedKmh }: LoggerRow): string => (speedKmh / KMH_PER_MPS).toFixed(3);
const joinLines = (lines: string[], lineEnd = '\n'): string => lines.join(lineEnd) + lineEnd;

export function formatRaceBoxCsv(
  { rows, startEpochMs, crossingTimesMs }: LoggedRide,
  { speedLabel = 'Speed', kmhPerUnit = 1, hasElapsedTime = false } = {},
): string {
  const metersPerUnit = kmhPerUnit === KMH_PER_MPH ? METERS_PER_FOOT : 1;
  return joinLines([
    `Record,Time,Latitude,Longitude,Altitude,${speedLabel},GForceX,GForceZ,Lap,LeanAngle,GyroX,GyroY,GyroZ`,
    ...rows.map((row, index) =>
      [
        index + 1,
        hasElapsedTime ? formatSeconds(row.timeMs) : formatIsoTime(startEpochMs + row.timeMs),
        formatPosition(row),
        (row.altitudeM / metersPerUnit).toFixed(1),
        (row.speedKmh / kmhPerUnit).toFixed(2),
        '-0.027,1.027',
        row.lapNumber % crossingTimesMs.length,
        row.leanDeg.toFixed(1),
        '-1.00,-0.91,3.41',
      ].join(),
    ),
  ]);
}

const RACECHRONO_HEADERS = {
  2: [
    'Time (s),Lap #,Elapsed time (s),Speed (m/s) *obd,Altitude (m),Bearing (deg),Latitude (deg),Longitude (deg),' +
      'Speed (m/s) *calc,Speed (m/s),Lean angle (deg) *calc,RPM (rpm) *obd',
  ],
  3: [
    'timestamp,lap_number,elapsed_time,speed,altitude,bearing,latitude,longitude,speed,speed,lean_angle,rpm',
    'unix time,,s,m/s,m,deg,deg,deg,m/s,m/s,deg,rpm',
    ',,,200: obd,100: gps,100: gps,100: gps,100: gps,calc,100: gps,calc,200: obd',
  ],
};

/** The OBD speed is a constant 10 m/s and the calculated speed 1 m/s, so that a test detects the wrong one. */
export function formatRaceChronoCsv({ rows, startEpochMs }: LoggedRide, version: 2 | 3): string {
  const preamble = [
    '\uFEFFThis file is created using RaceChrono Pro v9.1.3.',
    `Format,${version}`,
    'Session title,"Test Ring"',
    `Created,${formatDayFirst(startEpochMs)},08:55`,
    'Note,"New tires,\r\ncold"',
    '',
  ];
  const lines = rows.map((row) =>
    [
      formatSeconds(startEpochMs + row.timeMs),
      row.lapNumber || '',
      formatSeconds(row.timeMs + 480_000),
      `10.0,${row.altitudeM.toFixed(1)},${row.headingDeg.toFixed(2)},${formatPosition(row)}`,
      `1.0,${formatMps(row)},${row.leanDeg.toFixed(3)},${row.rpm}`,
    ].join(),
  );
  return joinLines([...preamble, ...RACECHRONO_HEADERS[version], ...lines], '\r\n');
}

/** Each fix is followed by a row that repeats it. The coolant is at 90 °C. */
export function formatTrackAddictCsv(
  { rows, startEpochMs, gate, crossingTimesMs }: LoggedRide,
  isMetric: boolean,
): string {
  const [speedUnit, kmhPerUnit, temperatureUnit, coolant] = isMetric
    ? ['Km/h', 1, 'C', 90]
    : ['MPH', KMH_PER_MPH, 'F', 194];
  const formatLapComment = (lapNumber: number): string => {
    const durationMs = Math.round(crossingTimesMs[lapNumber]) - Math.round(crossingTimesMs[lapNumber - 1] ?? 0);
    return `# Lap ${lapNumber}: ${formatIsoTime(durationMs).slice(11, 23)}`;
  };
  const formatRow = (row: LoggerRow, delayMs: number): string =>
    [
      `${formatSeconds(row.timeMs + delayMs)},${formatSeconds(startEpochMs + row.timeMs + delayMs)}`,
      `${row.lapNumber},${Number(delayMs === 0)},0.000,${formatPosition(row)},${row.altitudeM.toFixed(1)},0`,
      `${(row.speedKmh / kmhPerUnit).toFixed(2)},${row.headingDeg.toFixed(1)},${row.rpm},${coolant}`,
    ].join();
  return joinLines([
    '# RaceRender Data: TrackAddict 4.8.0 on iOS 15.5 [iPhone12,1] (Mode: 0)',
    `# End Point: ${formatPosition(gate).replace(',', ', ')}  @ -1.00 deg`,
    '# OBD Mode: BLE; ID: "OBDII  v2.2"',
    '"Time","UTC Time","Lap","GPS_Update","GPS_Delay","Latitude","Longitude","Altitude (m)","Pressure Altitude (ft)",' +
      `"Speed (${speedUnit})","Heading","Engine Speed (RPM) *OBD","Engine Coolant Temp (${temperatureUnit}) *OBD"`,
    ...rows.flatMap((row, index) => [
      ...(row.lapNumber > rows[index - 1]?.lapNumber ? [formatLapComment(row.lapNumber - 1)] : []),
      formatRow(row, 0),
      formatRow(row, 20),
    ]),
    '# Session End',
  ]);
}

/** Race Studio 2 quotes every cell, repeats the names and numbers the channels. */
export function formatAimCsv({ rows, crossingTimesMs }: LoggedRide, version: 2 | 3): string {
  const markers = [...crossingTimesMs, Math.ceil(rows[rows.length - 1].timeMs / 1000) * 1000].map(formatSeconds);
  const names = 'Time,GPS Speed,GPS LatAcc,GPS Heading,GPS Altitude,GPS PosAccuracy,GPS Latitude,GPS Longitude,RPM';
  const units = 'km/h,g,deg,m,mm,deg,deg,rpm';
  const oldNames = names.replaceAll(' ', '_');
  const lines = [
    'Format,AiM CSV File',
    'Venue,Test Ring',
    'Time,9:03 AM',
    `Beacon Markers,${markers.join(version === 2 ? '  ' : ',')}`,
    '',
    ...(version === 2 ? [oldNames, oldNames, `sec,${units}`, ',1,2,3,4,5,6,7,8'] : [names, `s,${units}`]),
    '',
    ...rows.map((row) =>
      [
        `${formatSeconds(row.timeMs)},${row.speedKmh.toFixed(4)},0.1200`,
        (((row.headingDeg + 180) % 360) - 180).toFixed(4),
        `${row.altitudeM.toFixed(4)},1630,${formatPosition(row)},${row.rpm}`,
      ].join(),
    ),
  ].map((line) => (version === 2 && line !== '' ? `"${line.replaceAll(',', '","')}",` : line));
  return joinLines([lines[0], 'Date,"Thursday, June 4, 2026"', ...lines.slice(1)], '\r\n');
}

function offsetFromGate(gate: Gate, angleDeg: number, distanceM: number): GeoPoint {
  const bearingRad = (gate.headingDeg + angleDeg) * RAD_PER_DEG;
  return createLocalProjection(gate).getGeoPoint(distanceM * Math.sin(bearingRad), distanceM * Math.cos(bearingRad));
}

/** RaceBox has `time` first and the gate's ends; Racelogic has `sats` first and the gate's center, here with mph. */
export function formatVbo({ rows, startEpochMs, gate }: LoggedRide, vendor: 'racebox' | 'racelogic'): string {
  const isRaceBox = vendor === 'racebox';
  const convertToMinutes = (point: GeoPoint): string[] =>
    [point.latitudeDeg * 60, point.longitudeDeg * -60].map((value) => value.toFixed(6));
  const startLine = isRaceBox
    ? [offsetFromGate(gate, 90, 9), offsetFromGate(gate, -90, 9)].flatMap(convertToMinutes)
    : [gate, offsetFromGate(gate, 180, 30)].flatMap((point) => convertToMinutes(point).reverse());
  const formatRow = (row: LoggerRow): string => {
    const speed = (row.speedKmh / (isRaceBox ? 1 : KMH_PER_MPH)).toFixed(3);
    const cells = [
      formatTimeOfDay(startEpochMs + row.timeMs),
      ...convertToMinutes(row),
      speed,
      row.headingDeg.toFixed(2),
    ];
    const text = `${cells.join(' ')} +${row.altitudeM.toFixed(2)}`;
    return isRaceBox ? `${text} ${row.leanDeg.toFixed(1)} 14` : `140 ${text} +${row.rpm.toExponential(6)} 194.0 `;
  };
  return joinLines([
    `File created on ${formatDayFirst(startEpochMs)} @ ${formatIsoTime(startEpochMs).slice(11, 16)}\n`,
    `[header]\ntime\nlatitude\nlongitude\nvelocity ${isRaceBox ? 'kmh' : 'mph'}\n`,
    isRaceBox ? '[comments]\nVenue : Test Ring\n' : '[channel units]\nrpm\n°F\n\n[session data]\nname Test Ring\n',
    `[laptiming]\nStart   ${startLine.join(' ')} ¬ Start / Finish\n`,
    '[column names]',
    isRaceBox
      ? 'time lat lng velocity heading height lean-angle sats\n'
      : 'sats time lat long velocity heading height Engine_Speed Coolant_Temperature\n',
    '[data]',
    ...rows.map(formatRow),
  ]);
}

/** GPX 1.1 without speed or course, in two segments, as RaceBox writes it. */
export function formatGpx({ rows, startEpochMs, gate }: LoggedRide): string {
  const formatAttributes = (point: GeoPoint): string => `lat="${formatPosition(point).replace(',', '" lon="')}"`;
  const points = rows.map(
    (row, index) =>
      (index === rows.length >> 1 ? '</trkseg><trkseg>' : '') +
      `<trkpt ${formatAttributes(row)}><ele>${row.altitudeM.toFixed(1)}</ele>` +
      `<time>${formatIsoTime(startEpochMs + row.timeMs)}</time><siv>15</siv></trkpt>`,
  );
  return joinLines([
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Test">',
    `<wpt ${formatAttributes(gate)}><name>Start</name></wpt><trk><trkseg>`,
    ...points,
    '</trkseg></trk></gpx>',
  ]);
}

export function formatNmea({ rows, startEpochMs }: LoggedRide): string {
  const formatAngle = (angleDeg: number, width: number, hemispheres: string): string => {
    const degreesAndMinutes = Math.floor(Math.abs(angleDeg)) * 100 + (Math.abs(angleDeg) % 1) * 60;
    return `${degreesAndMinutes.toFixed(6).padStart(width, '0')},${hemispheres[Number(angleDeg < 0)]}`;
  };

  const sentences = rows.flatMap((row) => {
    const epochMs = startEpochMs + row.timeMs;
    const position = `${formatAngle(row.latitudeDeg, 11, 'NS')},${formatAngle(row.longitudeDeg, 12, 'EW')}`;
    const motion = `${(row.speedKmh / 1.852).toFixed(3)},${row.headingDeg.toFixed(2)}`;
    const date = formatDayFirst(epochMs).replace(/\/(20(?=\d\d))?/g, '');
    return [
      `GNRMC,${formatTimeOfDay(epochMs)},A,${position},${motion},${date},,,A`,
      `GNGGA,${formatTimeOfDay(epochMs)},${position},1,12,0.9,${row.altitudeM.toFixed(1)},M,47.0,M,,`,
    ];
  });
  return sentences.map(formatNmeaSentence).join('');
}
