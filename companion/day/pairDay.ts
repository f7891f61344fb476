import { stat } from 'node:fs/promises';
import path from 'node:path';

import { scaleProgress } from '../../src/core/runtime/computation';
import { getErrorMessage } from '../../src/core/runtime/errors';
import { findBestLap, type Lap } from '../../src/core/telemetry/lap';
import { createAligner } from '../align/alignFootage';
import { nameFileInErrors } from '../commandLine';
import {
  EXPORT_NAME_PATTERN,
  listVisibleEntries,
  TELEMETRY_NAME_PATTERN,
  VIDEO_NAME_PATTERN,
} from '../files/fileNames';
import { readSession, type Session } from '../files/readSession';
import { readSavedMapping } from '../files/userSettings';
import type { TaskControls } from '../progress';
import type { ExportItem } from '../render/exportScenes';
import { buildGaugeScene, type FilmedSession, type SceneOptions } from '../render/gaugeScene';
import { findFilmedRange } from '../render/renderRange';
import { findChapterPaths } from '../video/chapterNames';
import { listChapterPaths, openFootage, type Footage } from '../video/footage';
import { getResidual, hasCompetingMatch, type SessionMatch } from './competingMatches';

type DayPair = FilmedSession & Omit<SessionMatch, 'session'>;

export interface Day {
  pairs: DayPair[];
  /** One sentence for each file that is unreadable or has no partner. */
  warnings: string[];
}

export interface PairSummary extends Pick<DayPair, 'method'> {
  sessionPath: string;
  videoPaths: string[];
  offsetMs: number;
  /** Null unless this video shows the session's best filmed lap. */
  bestLap: Lap | null;
}

export type DaySummary = Pick<Day, 'warnings'> & { pairs: PairSummary[] };

async function listFiles(inputPath: string): Promise<string[]> {
  if (!(await nameFileInErrors(inputPath, () => stat(inputPath))).isDirectory()) return [path.resolve(inputPath)];
  const entries = await listVisibleEntries(path.resolve(inputPath));
  const isInput = (name: string): boolean =>
    TELEMETRY_NAME_PATTERN.test(name) || (VIDEO_NAME_PATTERN.test(name) && !EXPORT_NAME_PATTERN.test(name));
  return entries.filter(({ name }) => isInput(name)).map((entry) => entry.path);
}

/** `doubtful` has the matches of the picture that must not be applied, the best first. */
async function pairFootage(
  footage: Footage,
  sessions: readonly Session[],
  controls: TaskControls,
): Promise<Record<'pairs' | 'doubtful', DayPair[]>> {
  const alignSession = createAligner(footage, controls);
  async function listMatches(session: Session, isExhaustive: boolean): Promise<(DayPair & { isAligned: boolean })[]> {
    const mapping = readSavedMapping(session.log, footage);
    if (mapping !== null) return [{ session, footage, mapping, method: 'saved', isAligned: true }];
    const { status, candidates, signal } = await alignSession(session.log, isExhaustive);
    return candidates.flatMap((candidate) => {
      const { method, correlation } = candidate;
      // Every session flashes at the same interval, so flashes alone do not identify one.
      const isAligned = status === 'aligned' && (method !== 'flash' || signal !== undefined);
      return isAligned || method === 'motion'
        ? { session, footage, mapping: candidate, method, correlation, isAligned }
        : [];
    });
  }

  let matches: Awaited<ReturnType<typeof listMatches>> = [];
  for (const isExhaustive of [false, true]) {
    matches = [];
    for (const session of sessions) matches.push(...(await listMatches(session, isExhaustive)));
    const pairs = matches.filter((match) => match.isAligned && !hasCompetingMatch(match, matches));
    if (pairs.length > 0) return { pairs, doubtful: [] };
  }
  return { pairs: [], doubtful: matches.sort((a, b) => getResidual(a) - getResidual(b)) };
}

function describeUnpairedVideo(videoPath: string, likeliest: DayPair | undefined): string {
  const advice = likeliest ? ` It may show ${path.basename(likeliest.session.filePath)}: open the two to check.` : '';
  return `${path.basename(videoPath)} matches no session for certain.${advice}`;
}

/** Aligns every video among `inputPaths`, which are files or directories, with every session among them. */
export async function pairDay(inputPaths: readonly string[], { signal, onProgress }: TaskControls): Promise<Day> {
  const filePaths = [...new Set((await Promise.all(inputPaths.map(listFiles))).flat())];
  const videoPaths = filePaths.filter((filePath) => VIDEO_NAME_PATTERN.test(filePath));
  const videos = videoPaths
    .map((filePath) => findChapterPaths(filePath, videoPaths))
    .filter(([firstPath], index) => firstPath === videoPaths[index]);
  const day: Day = { pairs: [], warnings: [] };
  function skipFile(error: unknown): void {
    signal.throwIfAborted();
    day.warnings.push(getErrorMessage(error));
  }

  const sessions: Session[] = [];
  for (const filePath of filePaths.filter((candidate) => !videoPaths.includes(candidate))) {
    await readSession(filePath).then((session) => sessions.push(session), skipFile);
  }
  if (sessions.length === 0 || videos.length === 0) {
    throw new Error(
      `${inputPaths.join(', ')}: no ${sessions.length === 0 ? 'readable session file' : 'video'} was found`,
    );
  }
  for (const [index, chapterPaths] of videos.entries()) {
    const controls = {
      signal,
      onProgress: scaleProgress(onProgress, index / videos.length, (index + 1) / videos.length),
    };
    try {
      const footage = await openFootage(chapterPaths);
      const { pairs, doubtful } = await nameFileInErrors(chapterPaths[0], () =>
        pairFootage(footage, sessions, controls),
      );
      day.pairs.push(...pairs);
      day.warnings.push(...footage.warnings);
      if (pairs.length === 0) day.warnings.push(describeUnpairedVideo(chapterPaths[0], doubtful.at(0)));
    } catch (error) {
      skipFile(error);
    }
  }
  for (const session of sessions) {
    const name = path.basename(session.filePath);
    const bestFilmedLap = listBestLaps(day).find((pair) => pair.session === session)?.lap ?? null;
    if (day.pairs.every((pair) => pair.session !== session)) day.warnings.push(`${name} has no video.`);
    else if (bestFilmedLap !== findBestLap(session.log.laps))
      day.warnings.push(`No video shows all of the best lap of ${name}.`);
  }
  return day;
}

/** Of each session, the best lap that one of its videos shows whole. */
function listBestLaps({ pairs }: Day): (DayPair & { lap: Lap })[] {
  const isFilmed = (lap: Lap, { footage, mapping }: DayPair): boolean =>
    findFilmedRange(lap, footage, mapping)?.isPartial === false;
  return [...new Set(pairs.map(({ session }) => session))].flatMap((session) => {
    const findPair = (lap: Lap): DayPair | undefined =>
      pairs.find((pair) => pair.session === session && isFilmed(lap, pair));
    const lap = findBestLap(session.log.laps.filter(findPair));
    const pair = lap && findPair(lap);
    return pair ? [{ ...pair, lap }] : [];
  });
}

export function listBestLapExports(day: Day, options: SceneOptions): ExportItem[] {
  return listBestLaps(day).map((best) => ({ scene: buildGaugeScene(best, best.lap, options), laps: [best.lap] }));
}

export function summarizeDay(day: Day): DaySummary {
  const bestLaps = listBestLaps(day);
  const pairs = day.pairs.map(({ session, footage, mapping, method }) => ({
    ...{ sessionPath: session.filePath, videoPaths: listChapterPaths(footage), offsetMs: mapping.offsetMs, method },
    bestLap: bestLaps.find((best) => best.session === session && best.footage === footage)?.lap ?? null,
  }));
  return { pairs, warnings: day.warnings };
}
