import { z } from 'zod';

import { assertSpaceForFile } from '../recording/freeSpace';
import {
  buildSharedFileName,
  getSessionCacheDirectory,
  getSessionDirectory,
  SESSIONS_DIRECTORY,
} from '../recording/sessionFiles';
import { runInSteps, type Computation, type ReportProgress } from '../runtime/computation';
import type { ShareSheet } from '../runtime/devicePorts';
import { readJsonDocument, writeJsonDocument } from '../runtime/documents';
import { CACHE_DIRECTORY, type FileStore } from '../runtime/fileStore';
import { runIsolated, type Logger } from '../runtime/logger';
import { createEmitter, type Subscribe } from '../runtime/subscription';
import { createTaskQueue } from '../runtime/taskQueue';
import { cutVideoFile, indexVideoFile, type Mp4Dependencies, type TimeRange } from './mp4File';
import { getDurationMs } from './mp4Index';

/** Video never uses this space, so that telemetry can. */
const RESERVED_BYTES = 250_000_000;
const PART_NAME_PATTERN = /^part-(\d+)\.mp4$/;
/** Holds the id of the session whose cache has a clip. */
const LATEST_CLIP_PATH = `${CACHE_DIRECTORY}/latest-clip.json`;
const SESSIONS_PER_STEP = 25;

/** `startMs` is the recording time of the first frame. `durationMs` is null until the file is indexed. */
const partSchema = z.object({ startMs: z.number(), durationMs: z.number().nullable() });

/** One uninterrupted file. Its range is in recording time. */
export interface VideoPart extends TimeRange {
  filePath: string;
  sizeBytes: number;
}

export interface OpenPart {
  filePath: string;
  setStartMs: (startMs: number) => void;
  /** Indexes the file once `fileClosed` has settled. Never rejects. */
  finishPart: (fileClosed: Promise<void>) => Promise<unknown>;
}

export interface PhotoLibrary {
  /** Requests the permission to add, and copies the file. Resolves to false when the permission is denied. */
  saveVideo: (filePath: string) => Promise<boolean>;
}

export interface ExportRequest {
  sessionId: string;
  part: VideoPart;
  /** In recording time. */
  range: TimeRange;
  /** Without an extension. */
  name: string;
  target: 'shareSheet' | 'photoLibrary';
}

/** The files in `sessions/ID/video/`: each `part-N.mp4` has a `part-N.json`. */
export interface VideoLibrary {
  /** Creates the next part's document, with an estimate of its start. */
  createPart: (sessionId: string, startMs: number) => OpenPart;
  /** The playable parts, in order. It first indexes those that a kill interrupted. Never rejects. */
  loadParts: (sessionId: string) => Promise<VideoPart[]>;
  listVideoPaths: (sessionId: string) => Promise<string[]>;
  /** Resolves to false when the photo library's permission is denied. */
  exportClip: (request: ExportRequest, onProgress?: ReportProgress) => Promise<boolean>;
  deleteVideo: (sessionId: string) => Promise<void>;
  /** The size of every session's video, for the sessions that have any, largest first. */
  measureSizes: () => Promise<{ sessionId: string; sizeBytes: number }[]>;
  /** Fires with the session's id after a part is finished or the video is deleted. */
  onChange: Subscribe<string>;
}

interface VideoLibraryDependencies extends Mp4Dependencies {
  shareSheet: ShareSheet;
  photoLibrary: PhotoLibrary;
  logger: Logger;
}

/** Infinite when the OS does not report the free space. */
export function getVideoFreeBytes(fileStore: FileStore): number {
  return Math.max(0, (fileStore.getFreeBytes() ?? Infinity) - RESERVED_BYTES);
}

const getVideoDirectory = (sessionId: string): string => `${getSessionDirectory(sessionId)}/video`;
const getClipDirectory = (sessionId: string): string => `${getSessionCacheDirectory(sessionId)}/video`;
const getDocumentPath = (filePath: string): string => filePath.replace(/mp4$/, 'json');

export function createVideoLibrary(dependencies: VideoLibraryDependencies): VideoLibrary {
  const { fileStore, clock, shareSheet, photoLibrary, logger } = dependencies;
  const enqueueTask = createTaskQueue();
  const changes = createEmitter<string>();
  const openPaths = new Set<string>();

  function listFilePaths(sessionId: string): string[] {
    const directory = getVideoDirectory(sessionId);
    return fileStore
      .listDirectory(directory)
      .filter((name) => PART_NAME_PATTERN.test(name))
      .map((name) => `${directory}/${name}`);
  }

  async function loadPart(filePath: string): Promise<VideoPart | null> {
    const documentPath = getDocumentPath(filePath);
    const document = readJsonDocument(fileStore, documentPath, partSchema);
    if (document === null) throw new Error(`${documentPath} does not exist`);
    if (document.durationMs === null) {
      const tracks = await indexVideoFile(dependencies, filePath);
      // Either the file has no frame, or its session was deleted meanwhile.
      if (tracks === null || fileStore.getFileSize(filePath) === null) {
        [filePath, documentPath].forEach(fileStore.deletePath);
        return null;
      }
      document.durationMs = Math.round(getDurationMs(tracks[0]));
      writeJsonDocument(fileStore, documentPath, document);
    }
    const { startMs, durationMs } = document;
    return { filePath, startMs, endMs: startMs + durationMs, sizeBytes: fileStore.getFileSize(filePath) ?? 0 };
  }

  async function loadClosedParts(sessionId: string): Promise<VideoPart[]> {
    const parts: VideoPart[] = [];
    for (const filePath of listFilePaths(sessionId).filter((path) => !openPaths.has(path))) {
      const part = await loadPart(filePath).catch((error: unknown) =>
        logger.error(`Loading ${filePath} failed`, error),
      );
      if (part) parts.push(part);
    }
    return parts.sort((first, second) => first.startMs - second.startMs);
  }

  function loadParts(sessionId: string): Promise<VideoPart[]> {
    return enqueueTask(sessionId, () => loadClosedParts(sessionId)).catch((error: unknown) => {
      logger.error(`Listing the video of session ${sessionId} failed`, error);
      return [];
    });
  }

  /** A clip is kept until the next clip or part, because a share target can read it after the share sheet has closed. */
  function deleteLatestClip(): void {
    runIsolated(logger, 'Deleting the latest clip', () => {
      const sessionId = readJsonDocument(fileStore, LATEST_CLIP_PATH, z.string());
      if (sessionId !== null) fileStore.deletePath(getClipDirectory(sessionId));
    });
  }

  function createPart(sessionId: string, estimatedStartMs: number): OpenPart {
    deleteLatestClip();
    const getPartPath = (partNumber: number): string => `${getVideoDirectory(sessionId)}/part-${partNumber}.mp4`;
    const isUsed = (path: string): boolean =>
      [path, getDocumentPath(path)].some((used) => fileStore.getFileSize(used) !== null);
    let partNumber = 1;
    while (isUsed(getPartPath(partNumber))) partNumber++;
    const filePath = getPartPath(partNumber);
    const setStartMs = (startMs: number): void =>
      writeJsonDocument(fileStore, getDocumentPath(filePath), { startMs: Math.round(startMs), durationMs: null });
    setStartMs(estimatedStartMs);
    openPaths.add(filePath);
    return {
      filePath,
      setStartMs,
      finishPart(fileClosed) {
        const settledClose = fileClosed.catch((error: unknown) => logger.error(`Closing ${filePath} failed`, error));
        void enqueueTask(sessionId, () => settledClose.then(() => openPaths.delete(filePath)));
        return loadParts(sessionId).then(() => changes.emit(sessionId));
      },
    };
  }

  async function cutClip(
    { sessionId, part, range, name }: ExportRequest,
    onProgress?: ReportProgress,
  ): Promise<string> {
    deleteLatestClip();
    writeJsonDocument(fileStore, LATEST_CLIP_PATH, sessionId);
    assertSpaceForFile(
      fileStore,
      part.sizeBytes * Math.min(1, (range.endMs - range.startMs) / (part.endMs - part.startMs)),
    );
    const clipPath = `${getClipDirectory(sessionId)}/${buildSharedFileName(name, '.mp4')}`;
    const fileRange = { startMs: range.startMs - part.startMs, endMs: range.endMs - part.startMs };
    try {
      await cutVideoFile(dependencies, { sourcePath: part.filePath, clipPath, range: fileRange }, onProgress);
      return clipPath;
    } catch (error) {
      fileStore.deletePath(clipPath);
      throw error;
    }
  }

  function* measureSizes(): Computation<{ sessionId: string; sizeBytes: number }[]> {
    const sessionIds = fileStore.listDirectory(SESSIONS_DIRECTORY);
    const sizes = [];
    for (const [index, sessionId] of sessionIds.entries()) {
      const sizeBytes = listFilePaths(sessionId).reduce(
        (sum, filePath) => sum + (fileStore.getFileSize(filePath) ?? 0),
        0,
      );
      if (sizeBytes > 0) sizes.push({ sessionId, sizeBytes });
      if (index % SESSIONS_PER_STEP === 0) yield index / sessionIds.length;
    }
    return sizes.sort((first, second) => second.sizeBytes - first.sizeBytes);
  }

  return {
    createPart,
    loadParts,
    listVideoPaths: async (sessionId) => (await loadParts(sessionId)).map(({ filePath }) => filePath),
    async exportClip(request, onProgress) {
      // No session id has a slash.
      const clipPath = await enqueueTask('/clip', () => cutClip(request, onProgress));
      if (request.target === 'photoLibrary')
        return photoLibrary.saveVideo(clipPath).finally(() => fileStore.deletePath(clipPath));
      await shareSheet.shareFile(clipPath, 'video/mp4');
      return true;
    },
    deleteVideo: (sessionId) =>
      enqueueTask(sessionId, () => {
        const directory = getVideoDirectory(sessionId);
        if ([...openPaths].some((path) => path.startsWith(directory))) throw new Error(`${directory} has an open part`);
        [directory, getClipDirectory(sessionId)].forEach(fileStore.deletePath);
        changes.emit(sessionId);
      }),
    measureSizes: () => runInSteps(measureSizes(), clock),
    onChange: changes.subscribe,
  };
}
