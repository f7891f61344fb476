import { useState, type ReactNode } from 'react';

import { findBestLap } from '../../../src/core/telemetry/lap';
import { formatLapDuration } from '../../../src/core/timing/lapText';
import { listAvailableGaugeIds, type GaugeChoice } from '../../gauges/logGauges';
import { findFilmedRange } from '../../render/renderRange';
import type { ChosenFootage, ExportResult, JobState } from '../../replay/protocol';
import { useCommand } from '../client';
import { Panel, Progress, Warning } from '../controls';
import { FileDialog } from '../FileDialog';
import type { PlaybackProps } from '../player/player';

interface ExportPanelProps extends PlaybackProps {
  footage: ChosenFootage;
  job: JobState<ExportResult>;
  gaugeChoice: GaugeChoice;
}

function SavedExport({ outputName, warnings }: ExportResult): ReactNode {
  return (
    <>
      <p role="status">
        Saved as {outputName}{' '}
        {outputName.endsWith('.mp4') && (
          <a className="link" href="/media/export" target="_blank">
            Watch
          </a>
        )}
      </p>
      {warnings.map((warning) => (
        <Warning key={warning} text={warning} />
      ))}
    </>
  );
}

function OutputDirectory({
  directoryPath,
  onChange,
}: {
  directoryPath: string;
  onChange: (path: string) => void;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  function chooseDirectory(path: string): void {
    onChange(path);
    setIsOpen(false);
  }
  return (
    <>
      <p className="secondary">
        Saves in {directoryPath}{' '}
        <button className="link" onClick={() => setIsOpen(true)}>
          Change folder
        </button>
      </p>
      {isOpen && (
        <FileDialog
          title="Choose folder"
          kind="directory"
          directoryPath={directoryPath}
          onChoose={chooseDirectory}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** What the user must do before an export, if anything. */
function findMissingStep({ log, mapping, gaugeChoice }: ExportPanelProps): string | null {
  if (mapping === null) return 'Sync the video first';
  return listAvailableGaugeIds(log).some((id) => gaugeChoice.gaugeIds.includes(id)) ? null : 'Choose a gauge first';
}

export function ExportPanel(props: ExportPanelProps): ReactNode {
  const { log, footage, mapping, job, gaugeChoice } = props;
  const { sendCommand, errorMessage } = useCommand();
  const [lapText, setLapText] = useState('');
  const [isOverlayOnly, setIsOverlayOnly] = useState(false);
  const [chosenDirectory, setChosenDirectory] = useState<string>();
  const outputDirectory = chosenDirectory ?? footage.directoryPath;
  const filmedLaps = log.laps.filter((lap) => mapping !== null && findFilmedRange(lap, footage, mapping) !== null);
  const lapIndex = filmedLaps.find(({ index }) => String(index) === lapText)?.index ?? null;
  const missingStep = findMissingStep(props);
  const startExport = (): void =>
    void sendCommand('startExport', { outputDirectory, lapIndex, isOverlayOnly, ...gaugeChoice });
  if (job?.status === 'running') {
    return (
      <Panel title="Export">
        <Progress label="Exporting" {...job} onCancel={() => void sendCommand('cancelExport')} />
      </Panel>
    );
  }
  return (
    <Panel title="Export">
      <div className="columns">
        <select aria-label="Part to export" value={lapIndex ?? ''} onChange={(event) => setLapText(event.target.value)}>
          <option value="">Whole video</option>
          {filmedLaps.map((lap) => (
            <option key={lap.index} value={lap.index}>
              Lap {lap.index} · {formatLapDuration(lap)}
              {lap === findBestLap(log.laps) && ' · Best'}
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
      <OutputDirectory directoryPath={outputDirectory} onChange={setChosenDirectory} />
      <button className="primary" disabled={missingStep !== null} onClick={startExport}>
        {missingStep ?? 'Export'}
      </button>
      <Warning text={errorMessage ?? (job?.status === 'failed' ? `Nothing was saved. ${job.message}` : null)} />
      {job?.status === 'done' && <SavedExport {...job.result} />}
    </Panel>
  );
}
