import { useState, type ReactNode } from 'react';

import { formatLapDuration } from '../../src/core/timing/lapText';
import type { PairSummary } from '../day/pairDay';
import type { ProjectState } from '../replay/protocol';
import { useCommand, useGaugeSettings } from './client';
import { getFileName, Progress, Warning, Warnings } from './controls';
import { DirectoryChoice } from './FileDialog';
import { ShapeSelect } from './panels/ExportPanel';
import { METHOD_NAMES } from './panels/SyncPanel';

export function DayView({
  project: { sources, dayJob },
  onOpenPair,
}: {
  project: ProjectState;
  onOpenPair: () => void;
}): ReactNode {
  const { sendCommand, errorMessage } = useCommand();
  const gaugeSettings = useGaugeSettings();
  const [sessionDirectory, setSessionDirectory] = useState(sources[0].telemetry?.directoryPath ?? '.');
  const [videoDirectory = sources[0].footage?.directoryPath ?? sessionDirectory, setVideoDirectory] =
    useState<string>();
  const [outputDirectory = videoDirectory, setOutputDirectory] = useState<string>();
  const [isVertical, setIsVertical] = useState(false);
  const { pairs = [], warnings = [] } = dayJob?.status === 'done' ? dayJob.result : {};

  async function openPair({ sessionPath, videoPaths }: PairSummary): Promise<void> {
    const isOpen =
      (await sendCommand('openTelemetry', { sourceIndex: 0, filePath: sessionPath })) &&
      (await sendCommand('openFootage', { sourceIndex: 0, filePath: videoPaths[0] }));
    if (isOpen) onOpenPair();
  }

  return (
    <main className="welcome day">
      <h2>Match a day’s sessions and videos</h2>
      <DirectoryChoice
        label="Sessions are in"
        confirmLabel="Use this folder"
        directoryPath={sessionDirectory}
        onChange={setSessionDirectory}
      />
      <DirectoryChoice
        label="Videos are in"
        confirmLabel="Use this folder"
        directoryPath={videoDirectory}
        onChange={setVideoDirectory}
      />
      {dayJob?.status === 'running' ? (
        <Progress label="Matching" {...dayJob} onCancel={() => void sendCommand('cancelPairing', {})} />
      ) : (
        <button
          className={pairs.length === 0 ? 'primary' : 'quiet'}
          onClick={() =>
            void sendCommand('startPairing', { inputPaths: [...new Set([sessionDirectory, videoDirectory])] })
          }
        >
          Match them
        </button>
      )}
      {pairs.map((pair) => (
        <div key={pair.sessionPath + pair.videoPaths[0]} className="row">
          <p className="fill">
            <strong>{getFileName(pair.sessionPath)}</strong> with {getFileName(pair.videoPaths[0])}{' '}
            <span className="secondary">
              by {pair.method === 'saved' ? 'your own sync' : METHOD_NAMES[pair.method]}
            </span>
          </p>
          {pair.bestLap !== null && <strong className="best">Best {formatLapDuration(pair.bestLap)}</strong>}
          <button className="quiet" onClick={() => void openPair(pair)}>
            Open
          </button>
        </div>
      ))}
      <Warnings texts={warnings} />
      {pairs.some(({ bestLap }) => bestLap !== null) && (
        <>
          <DirectoryChoice label="Saves in" directoryPath={outputDirectory} onChange={setOutputDirectory} />
          <div className="columns">
            <ShapeSelect {...{ isVertical, setIsVertical }} />
            <button
              className="primary"
              onClick={() => void sendCommand('exportBestLaps', { outputDirectory, isVertical, gaugeSettings })}
            >
              Export every best lap
            </button>
          </div>
        </>
      )}
      <Warning text={errorMessage ?? (dayJob?.status === 'failed' ? dayJob.message : null)} />
    </main>
  );
}
