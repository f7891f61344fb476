import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../../src/core/runtime/store';
import { timeAtSameGate } from '../compare/lapPair';
import { buildPairScene } from '../compare/pairScene';
import { listBestLapExports, pairDay, summarizeDay, type Day, type DaySummary } from '../day/pairDay';
import type { ExportKind } from '../files/fileNames';
import { writeGaugeSettings } from '../files/userSettings';
import { exportScenes, type ExportItem, type ExportResult } from '../render/exportScenes';
import { buildGaugeScene } from '../render/gaugeScene';
import { selectLap } from '../render/renderRange';
import { openWithChapters } from '../video/footage';
import { createJobRunner } from './jobRunner';
import type { CommandBody, CommandName, ProjectState } from './protocol';
import { createSource, type Source } from './source';

/** The files that the user chose, and the work on them. */
export interface Project {
  store: ReadonlyStore<ProjectState>;
  sources: Source[];
  commands: { [Name in CommandName]: (body: CommandBody<Name>) => void | Promise<void> };
  cancelJobs: () => void;
}

function buildExportItem(sources: readonly Source[], request: CommandBody<'startExport'>): ExportItem {
  const source = sources[request.sourceIndex].getFilmedSession();
  if (request.lapIndex === null) return { scene: buildGaugeScene(source, undefined, request), laps: [] };
  const lap = selectLap(source.session.log, request.lapIndex);
  if (request.reference === null) return { scene: buildGaugeScene(source, lap, request), laps: [lap] };
  const other = sources[request.reference.sourceIndex].getFilmedSession();
  const session = timeAtSameGate(other.session, source.session);
  const referenceLap = selectLap(session.log, request.reference.lapIndex);
  return {
    scene: buildPairScene({ ...source, lap }, { ...other, session, lap: referenceLap }, request),
    laps: [lap, referenceLap],
  };
}

export function createProject(): Project {
  const sources = [createSource(), createSource()];
  const listSourceStates = (): ProjectState['sources'] => sources.map((source) => source.store.getState());
  const store = createStore<ProjectState>(() => ({ sources: listSourceStates(), dayJob: null, exportJob: null }));
  const exportRunner = createJobRunner<ExportResult>((exportJob) => store.setState({ exportJob }));
  const dayRunner = createJobRunner<DaySummary>((dayJob) => store.setState({ dayJob }));
  const isExporting = (): boolean => store.getState().exportJob?.status === 'running';
  let day: Day = { pairs: [], warnings: [] };

  for (const source of sources) {
    source.store.subscribe((state, previous) => {
      store.setState({ sources: listSourceStates() });
      const areFilesChanged = state.telemetry !== previous.telemetry || state.footage !== previous.footage;
      if (areFilesChanged && !isExporting()) exportRunner.cancelJob();
    });
  }

  function startExport(items: ExportItem[], outputDirectory: string, kind: ExportKind): void {
    if (isExporting()) throw new Error('Another export is running. Wait for it, or cancel it.');
    exportRunner.startJob((controls) => exportScenes(items, { outputDirectory, kind }, controls));
  }

  return {
    store,
    sources,
    commands: {
      openTelemetry: ({ sourceIndex, filePath }) => sources[sourceIndex].openTelemetry(filePath),
      openFootage: async ({ sourceIndex, filePath }) =>
        sources[sourceIndex].setFootage(await openWithChapters(filePath)),
      appendChapter: ({ sourceIndex, filePath }) => sources[sourceIndex].appendChapter(filePath),
      removeFootage: ({ sourceIndex }) => sources[sourceIndex].setFootage(null),
      startAlignment: ({ sourceIndex }) => sources[sourceIndex].startAlignment(),
      cancelAlignment: ({ sourceIndex }) => sources[sourceIndex].cancelAlignment(),
      setMapping: ({ sourceIndex, mapping }) =>
        sources[sourceIndex].updateManualMappings((mappings) => [...mappings, mapping]),
      undoMapping: ({ sourceIndex }) => sources[sourceIndex].updateManualMappings((mappings) => mappings.slice(0, -1)),
      saveGaugeSettings: writeGaugeSettings,
      startExport(request) {
        const item = buildExportItem(sources, request);
        startExport(
          [item],
          request.outputDirectory,
          item.laps.length > 1 ? 'sideBySide' : request.isOverlayOnly ? 'overlay' : 'video',
        );
      },
      cancelExport: exportRunner.cancelJob,
      startPairing: ({ inputPaths }) =>
        dayRunner.startJob(async (controls) => {
          const pairedDay = await pairDay(inputPaths, controls);
          controls.signal.throwIfAborted();
          return summarizeDay((day = pairedDay));
        }),
      cancelPairing: dayRunner.cancelJob,
      exportBestLaps: (request) => startExport(listBestLapExports(day, request), request.outputDirectory, 'video'),
    },
    cancelJobs() {
      for (const source of sources) source.cancelAlignment();
      for (const runner of [exportRunner, dayRunner]) runner.cancelJob();
    },
  };
}
