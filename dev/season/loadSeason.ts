import { buildSrtDocument } from '../../src/core/formats/srt/srtLogWriter';
import { createSrtReader } from '../../src/core/formats/srt/srtReader';
import { writeDocument } from '../../src/core/formats/textDocument';
import type { SessionPatch } from '../../src/core/recording/sessionDocument';
import type { ReportProgress } from '../../src/core/runtime/computation';
import { createByteReader, readWholeFile, replaceFile } from '../../src/core/runtime/fileStore';
import type { Services } from '../../src/services/createServices';
import { generateRide, type RideOptions } from '../ride/generateRide';
import { createRandom } from '../ride/random';
import { sampleRideLog } from '../ride/sampleRideLog';
import { createMemoryFileStore } from '../simulator/memoryFileStore';

const MS_PER_DAY = 86_400_000;
const LAP_COUNT = 6;
const PACE_DEVIATION = 0.012;
const HABIT_PACE_FACTOR = 0.88;

export const TRACKS: Record<string, Pick<RideOptions, 'corners' | 'origin'>> = {
  'Val de Sologne': {},
  'Kestrel Park': {
    origin: { latitudeDeg: 52.41, longitudeDeg: -0.62 },
    corners: [
      [-330, 0, 36],
      [-380, -230, 70],
      [-130, -170, 44],
      [60, -380, 40],
      [170, -190, 60],
      [430, -210, 75],
      [400, 0, 55],
    ],
  },
};

interface SeasonSession extends Pick<SessionPatch, 'note' | 'riderName'> {
  trackName: string;
  daysAgo: number;
  hour: number;
  /** The factor on every turn's speed. */
  pace: number;
  /** The numbers of the turns that are slow on two laps in three. */
  habitTurns: number[];
}

const SEASON: SeasonSession[] = [
  {
    trackName: 'Val de Sologne',
    daysAgo: 98,
    hour: 10,
    pace: 0.86,
    habitTurns: [1, 6],
    note: 'First day here. Road tires.',
  },
  {
    trackName: 'Val de Sologne',
    daysAgo: 63,
    hour: 11,
    pace: 0.91,
    habitTurns: [1, 4],
    note: 'New tires, 2.1 and 1.8 bar',
  },
  { trackName: 'Kestrel Park', daysAgo: 42, hour: 10.5, pace: 0.88, habitTurns: [1, 4] },
  { trackName: 'Kestrel Park', daysAgo: 42, hour: 14, pace: 0.93, habitTurns: [4] },
  {
    trackName: 'Val de Sologne',
    daysAgo: 28,
    hour: 9.5,
    pace: 0.89,
    habitTurns: [4],
    note: 'Cold, and damp in Turn 4',
  },
  { trackName: 'Val de Sologne', daysAgo: 1, hour: 9.5, pace: 0.93, habitTurns: [1, 4, 6] },
  {
    trackName: 'Val de Sologne',
    daysAgo: 1,
    hour: 11,
    pace: 0.94,
    habitTurns: [4, 6],
    note: 'Two clicks more rebound',
  },
  { trackName: 'Val de Sologne', daysAgo: 1, hour: 11.5, pace: 1.05, habitTurns: [], riderName: 'Faster friend' },
  { trackName: 'Val de Sologne', daysAgo: 1, hour: 14, pace: 0.95, habitTurns: [2, 6] },
];

function generateSeasonRide(
  { trackName, pace, habitTurns }: SeasonSession,
  seed: number,
): ReturnType<typeof generateRide> {
  const { drawNormal } = createRandom(seed);
  return generateRide({
    ...TRACKS[trackName],
    seed,
    lapCount: LAP_COUNT,
    getCornerPace(lapIndex, turnIndex) {
      const hasHabit = habitTurns.includes(turnIndex + 1) && (lapIndex + turnIndex) % 3 > 0;
      return pace * (hasHabit ? HABIT_PACE_FACTOR : 1) + drawNormal(PACE_DEVIATION);
    },
  });
}

/** Adds five track days that end yesterday. A session that is already stored is skipped. */
export async function loadSeason(services: Services, onProgress?: ReportProgress): Promise<void> {
  const { clock, sessions, sessionLibrary, tracks, vehicles } = services;
  const utcOffsetMin = clock.getUtcOffsetMin();
  const midnightMs = clock.getEpochMs() - ((clock.getEpochMs() + utcOffsetMin * 60_000) % MS_PER_DAY);
  for (const [index, entry] of SEASON.entries()) {
    onProgress?.(index / SEASON.length);
    const { daysAgo, hour, note = '', riderName = null, trackName } = entry;
    const start = { startEpochMs: Math.round(midnightMs + (hour / 24 - daysAgo) * MS_PER_DAY), utcOffsetMin };
    if (sessions.listSessionsStartedAt(new Date(start.startEpochMs).toISOString()).length > 0) continue;
    const document = buildSrtDocument({ ...sampleRideLog(generateSeasonRide(entry, index + 1).ride), ...start });
    const fileStore = createMemoryFileStore();
    await replaceFile(fileStore, 'ride.SRT', (writer) => writeDocument(writer, document, { clock }));
    const bytes = readWholeFile(fileStore, 'ride.SRT');
    const reader = createSrtReader();
    reader.pushChunk(bytes);
    const { track } = await sessionLibrary.addImportedSession({
      original: { fileName: 'ride.SRT', sizeBytes: bytes.length, openReader: () => createByteReader(bytes) },
      log: reader.finishLog(),
      start,
      details: {
        note,
        riderName,
        ...(riderName === null && { origin: 'recorded', vehicleId: vehicles.getActiveVehicle().id }),
      },
    });
    if (track?.isConfirmed === false) tracks.updateTrack(track.id, { name: trackName, isConfirmed: true });
  }
}
