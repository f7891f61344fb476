import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { listAvailableGaugeIds } from '../../gauges/logGauges';
import { findFilmedRange } from '../../render/renderRange';
import type { ChosenFootage, ProjectState } from '../../replay/protocol';
import type { ShownPair } from '../analysis/useComparison';
import { clientStore, useCommand, useGaugeSettings } from '../client';
import { formatLapOption, getFileName, Panel, Progress, Warning, Warnings } from '../controls';
import { DirectoryChoice } from '../FileDialog';
import type { PlaybackProps } from '../player/player';

interface ShapeProps {
  isVertical: boolean;
  setIsVertical: (isVertical: boolean) => void;
}

interface ExportPanelProps extends PlaybackProps, ShapeProps {
  sourceIndex: number;
  footage: ChosenFootage;
  shownPair: ShownPair | null;
}

/** In the page's header, so that it stays in view whatever files are open. */
export function ExportStatus({ job }: { job: ProjectState['exportJob'] }): ReactNode {
  const { sendCommand } = useCommand();
  if (job?.status === 'running')
    return <Progress label="Exporting" {...job} onCancel={() => void sendCommand('cancelExport', {})} />;
  if (job?.status !== 'done') return <Warning text={job && `The export failed. ${job.message}`} />;
  const { outputPaths, warnings } = job.result;
  return (
    <>
      <p role="status">
        Saved as {getFileName(outputPaths[0])} {outputPaths.length > 1 && `and ${outputPaths.length - 1} more `}
        {outputPaths[0].endsWith('.mp4') && (
          <a className="link" href="media/export" target="_blank">
            Watch
          </a>
        )}
      </p>
      <Warnings texts={warnings} />
    </>
  );
}

export function ShapeSelect({ isVertical, setIsVertical }: ShapeProps): ReactNode {
  return (
    <select
      aria-label="Shape"
      value={String(isVertical)}
      onChange={(event) => setIsVertical(event.target.value === 'true')}
    >
      <option value="false">Standard shape</option>
      <option value="true">Vertical, 9:16</option>
    </select>
  );
}

export function ExportPanel(props: ExportPanelProps): ReactNode {
  const { log, sourceIndex, footage, mapping, shownPair, isVertical } = props;
  const { sendCommand, errorMessage } = useCommand();
  const gaugeSettings = useGaugeSettings();
  const isExporting = useStore(clientStore, ({ project }) => project?.exportJob?.status === 'running');
  const [lapText, setLapText] = useState('');
  const [isOverlayOnly, setIsOverlayOnly] = useState(false);
  const [outputDirectory, setOutputDirectory] = useState(footage.directoryPath);
  const filmedLaps = log.laps.filter((lap) => mapping !== null && findFilmedRange(lap, footage, mapping) !== null);
  const lapIndex =
    (shownPair?.pair.selected.lap ?? filmedLaps.find(({ index }) => String(index) === lapText))?.index ?? null;
  const reference = shownPair && {
    sourceIndex: shownPair.reference.sourceIndex,
    lapIndex: shownPair.pair.reference.lap.index,
  };

  function findBlockingReason(): string | null {
    if (isExporting) return 'An export is running';
    if (mapping === null) return 'Sync the video first';
    return reference !== null || listAvailableGaugeIds(log).some((id) => gaugeSettings.gaugeIds.includes(id))
      ? null
      : 'Choose a gauge first';
  }

  const request = { sourceIndex, outputDirectory, lapIndex, reference, isOverlayOnly, isVertical, gaugeSettings };
  return (
    <Panel title="Export" headerControl={<ShapeSelect {...props} />}>
      {reference === null ? (
        <div className="columns">
          <select
            aria-label="Part to export"
            value={lapIndex ?? ''}
            onChange={(event) => setLapText(event.target.value)}
          >
            <option value="">Whole video</option>
            {filmedLaps.map((lap) => (
              <option key={lap.index} value={lap.index}>
                {formatLapOption(lap, log)}
              </option>
            ))}
          </select>
          <select
            aria-label="Kind of export"
            value={isOverlayOnly ? 'overlay' : 'video'}
            onChange={(event) => setIsOverlayOnly(event.target.value === 'overlay')}
          >
            <option value="video">Video with gauges</option>
            <option value="overlay">Transparent overlay</option>
          </select>
        </div>
      ) : (
        <p>
          Lap {lapIndex} and lap {reference.lapIndex}, side by side
        </p>
      )}
      <DirectoryChoice label="Saves in" directoryPath={outputDirectory} onChange={setOutputDirectory} />
      <button
        className="primary"
        disabled={findBlockingReason() !== null}
        onClick={(event) => event.detail < 2 && void sendCommand('startExport', request)}
      >
        {findBlockingReason() ?? 'Export'}
      </button>
      <Warning text={errorMessage} />
    </Panel>
  );
}
