import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../../src/core/runtime/store';
import type { EstimatedLog } from '../../src/core/telemetry/trajectory';
import { alignFootage } from '../align/alignFootage';
import type { Alignment } from '../align/alignment';
import type { TimeMapping } from '../align/timeMapping';
import { readSession } from '../files/readSession';
import { selectLap } from '../render/renderRange';
import { renderVideo } from '../render/renderVideo';
import { openFootage, type Footage } from '../video/footage';
import { createJobRunner } from './jobRunner';
import type { ExportRequest, ExportResult, ProjectState } from './protocol';

/** The files that the user chose, and the work on them. A failed choice changes nothing. */
export interface Project {
  store: ReadonlyStore<ProjectState>;
  /** These two throw when nothing is chosen. */
  getLog: () => EstimatedLog;
  getFootage: () => Footage;
  openTelemetry: (filePath: string) => Promise<void>;
  /** An empty list removes the footage. */
  openVideos: (filePaths: readonly string[]) => Promise<void>;
  startAlignment: () => void;
  cancelAlignment: () => void;
  setMapping: (mapping: TimeMapping) => void;
  startExport: (request: ExportRequest) => void;
  cancelExport: () => void;
}

function requireSelection<Value>(value: Value | null, name: string): Value {
  if (value === null) throw new Error(`no ${name} has been chosen`);
  return value;
}

function describeFile(filePath: string): NonNullable<ProjectState['telemetry']> {
  return { id: randomUUID(), name: path.basename(filePath), directoryPath: path.resolve(filePath, '..') };
}

/** Never the path of an existing file. */
function allocateOutputPath(footage: Footage, { outputDirectory, lapIndex, isOverlayOnly }: ExportRequest): string {
  // MP4 cannot hold transparency or uncompressed audio.
  const extension =
    isOverlayOnly || footage.audioStreams.some(({ codec }) => codec.startsWith('pcm')) ? '.mov' : '.mp4';
  const lapText = lapIndex === null ? '' : ` lap ${lapIndex}`;
  const stem = `${path.parse(footage.chapters[0].filePath).name}${lapText} ${isOverlayOnly ? 'overlay' : 'with gauges'}`;
  for (let copyNumber = 1; ; copyNumber++) {
    const outputPath = path.resolve(outputDirectory, `${stem}${copyNumber === 1 ? '' : ` ${copyNumber}`}${extension}`);
    if (!existsSync(outputPath)) return outputPath;
  }
}

export function createProject(): Project {
  const store = createStore<ProjectState>(() => ({
    telemetry: null,
    footage: null,
    alignmentJob: null,
    mapping: null,
    exportJob: null,
  }));
  let telemetry: { telemetryPath: string; log: EstimatedLog } | null = null;
  const exportRunner = createJobRunner<ExportResult>((exportJob) => store.setState({ exportJob }));
  const alignmentRunner = createJobRunner<Alignment>((alignmentJob) => {
    const isAligned = alignmentJob?.status === 'done' && alignmentJob.result.status === 'aligned';
    store.setState({ alignmentJob, ...(isAligned && { mapping: alignmentJob.result.candidates[0] }) });
  });
  const getFootage = (): Footage => requireSelection(store.getState().footage, 'footage');

  function startAlignment(): void {
    const { footage } = store.getState();
    const log = telemetry?.log;
    if (log === undefined || footage === null) alignmentRunner.cancelJob();
    else alignmentRunner.startJob((controls) => alignFootage(log, footage, controls));
  }

  function startExport(request: ExportRequest): void {
    const inputs = { ...requireSelection(telemetry, 'telemetry file'), footage: getFootage() };
    const mapping = requireSelection(store.getState().mapping, 'offset');
    const lap = request.lapIndex === null ? undefined : selectLap(inputs.log, request.lapIndex);
    const outputPath = allocateOutputPath(inputs.footage, request);
    exportRunner.startJob(async (controls) => {
      const warnings: string[] = [];
      const onWarning = (message: string): void => void warnings.push(message);
      await renderVideo({ ...request, ...inputs, mapping, lap, outputPath }, { ...controls, onWarning });
      return { outputPath, outputName: path.basename(outputPath), warnings };
    });
  }

  return {
    store,
    getLog: () => requireSelection(telemetry, 'telemetry file').log,
    getFootage,
    async openTelemetry(telemetryPath) {
      telemetry = { telemetryPath, log: (await readSession(telemetryPath)).log };
      store.setState({ telemetry: describeFile(telemetryPath), mapping: null });
      startAlignment();
    },
    async openVideos(filePaths) {
      const footage = filePaths.length === 0 ? null : await openFootage(filePaths);
      store.setState({
        footage: footage && { ...footage, ...describeFile(footage.chapters[0].filePath) },
        mapping: null,
      });
      startAlignment();
    },
    startAlignment,
    cancelAlignment: alignmentRunner.cancelJob,
    setMapping: (mapping) => store.setState({ mapping }),
    startExport,
    cancelExport: exportRunner.cancelJob,
  };
}
