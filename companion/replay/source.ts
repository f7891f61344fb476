import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../../src/core/runtime/store';
import { alignFootage } from '../align/alignFootage';
import type { Alignment } from '../align/alignment';
import { getTelemetryMs, type TimeMapping } from '../align/timeMapping';
import { VIDEO_NAME_PATTERN } from '../files/fileNames';
import { readSession, type Session } from '../files/readSession';
import { readSavedMapping, writeSavedMapping } from '../files/userSettings';
import type { FilmedSession } from '../render/gaugeScene';
import { listChapterPaths, openFootage, openWithChapters, type Footage } from '../video/footage';
import { createJobRunner } from './jobRunner';
import { getMapping, type ChosenFile, type SourceState } from './protocol';

/** A session, its video and their alignment. A failed choice changes nothing. */
export interface Source {
  store: ReadonlyStore<SourceState>;
  /** These two throw when a choice is missing. */
  getSession: () => Session;
  getFilmedSession: () => FilmedSession;
  /** A GoPro's video also becomes the footage. */
  openTelemetry: (filePath: string) => Promise<void>;
  setFootage: (footage: Footage | null) => void;
  appendChapter: (filePath: string) => Promise<void>;
  startAlignment: () => void;
  cancelAlignment: () => void;
  updateManualMappings: (update: (mappings: TimeMapping[]) => TimeMapping[]) => void;
}

function requireSelection<Value>(value: Value | null, name: string): Value {
  if (value === null) throw new Error(`no ${name} has been chosen`);
  return value;
}

function describeFile(filePath: string): ChosenFile {
  return { id: randomUUID(), name: path.basename(filePath), directoryPath: path.resolve(filePath, '..') };
}

export function createSource(): Source {
  const store = createStore<SourceState>(() => ({
    telemetry: null,
    footage: null,
    alignmentJob: null,
    manualMappings: [],
  }));
  const alignmentRunner = createJobRunner<Alignment>((alignmentJob) => store.setState({ alignmentJob }));
  let session: Session | null = null;
  const getSession = (): Session => requireSelection(session, 'telemetry file');
  const getFootage = (): Footage => requireSelection(store.getState().footage, 'footage');

  function startAlignment(): void {
    const { footage } = store.getState();
    const log = session?.log;
    if (log === undefined || footage === null) alignmentRunner.cancelJob();
    else alignmentRunner.startJob((controls) => alignFootage(log, footage, controls));
  }

  function changeFiles(change: Partial<SourceState>): void {
    const { footage } = { ...store.getState(), ...change };
    const savedMapping = session && footage && readSavedMapping(session.log, footage);
    store.setState({ manualMappings: savedMapping === null ? [] : [savedMapping], ...change });
    startAlignment();
  }

  const describeFootage = (footage: Footage): SourceState['footage'] => ({
    ...footage,
    ...describeFile(footage.chapters[0].filePath),
  });

  return {
    store,
    getSession,
    getFilmedSession: () => ({
      session: getSession(),
      footage: getFootage(),
      mapping: requireSelection(getMapping(store.getState()), 'offset'),
    }),
    async openTelemetry(filePath) {
      const footage = VIDEO_NAME_PATTERN.test(filePath) && describeFootage(await openWithChapters(filePath));
      session = await readSession(filePath);
      changeFiles({ telemetry: describeFile(filePath), ...(footage && { footage }) });
    },
    setFootage: (footage) => changeFiles({ footage: footage && describeFootage(footage) }),
    async appendChapter(filePath) {
      const filePaths = listChapterPaths(getFootage());
      if (filePaths.some((chapterPath) => path.resolve(chapterPath) === path.resolve(filePath)))
        throw new Error(`${filePath}: already a part of this video`);
      // Alone, an unreadable file is an error and not a warning.
      await openFootage([filePath]);
      const footage = await openFootage([...filePaths, filePath]);
      // A GoPro's earlier chapter is prepended.
      const prependedMs = footage.chapters.find((chapter) => chapter.filePath === filePaths[0])?.startMs ?? 0;
      const manualMappings = store
        .getState()
        .manualMappings.map((mapping) => ({ ...mapping, offsetMs: getTelemetryMs(mapping, -prependedMs) }));
      changeFiles({ footage: describeFootage(footage), manualMappings });
    },
    startAlignment,
    cancelAlignment: alignmentRunner.cancelJob,
    updateManualMappings(update) {
      const manualMappings = update(store.getState().manualMappings);
      store.setState({ manualMappings });
      writeSavedMapping(getSession().log, getFootage(), manualMappings.at(-1) ?? null);
    },
  };
}
