import { useState, type ReactNode } from 'react';

import { formatDuration } from '../../../src/core/telemetry/formatting';
import type { TelemetryLog } from '../../../src/core/telemetry/telemetryLog';
import type { ChosenFootage, ProjectState } from '../../replay/protocol';
import { useCommand } from '../client';
import { Panel } from '../controls';
import { FileDialog } from '../FileDialog';

const DIALOG_TITLES = {
  openTelemetry: 'Choose session',
  openFootage: 'Choose video',
  appendChapter: 'Add the next part',
};

interface ChooseButtonProps {
  project: ProjectState;
  command: keyof typeof DIALOG_TITLES;
  /** Without a label, the button is the main action and has the dialog's title. */
  label?: string;
}

function ChooseDialog({
  project: { telemetry, footage },
  command,
  onClose,
}: ChooseButtonProps & { onClose: () => void }): ReactNode {
  const { sendCommand, errorMessage } = useCommand();
  const isTelemetry = command === 'openTelemetry';
  async function openFile(filePath: string): Promise<void> {
    if (await sendCommand(command, { filePath })) onClose();
  }
  return (
    <FileDialog
      title={DIALOG_TITLES[command]}
      kind={isTelemetry ? 'telemetry' : 'video'}
      directoryPath={(isTelemetry ? telemetry : (footage ?? telemetry))?.directoryPath ?? '.'}
      errorMessage={errorMessage && `This file can’t be opened. ${errorMessage}`}
      onChoose={openFile}
      onClose={onClose}
    />
  );
}

function ChooseButton({ project, command, label }: ChooseButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button className={label === undefined ? 'primary' : 'quiet'} onClick={() => setIsOpen(true)}>
        {label ?? DIALOG_TITLES[command]}
      </button>
      {isOpen && <ChooseDialog project={project} command={command} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function ChooseSessionButton({ project }: { project: ProjectState }): ReactNode {
  return <ChooseButton project={project} command="openTelemetry" />;
}

function FileRow({ name, details, children }: { name?: string; details: string[]; children: ReactNode }): ReactNode {
  return (
    <details className="file">
      <summary>
        <span className="fill">
          <strong>{name}</strong> <span className="secondary">{details.join(' · ')}</span>
        </span>
      </summary>
      <div className="row wrapping">{children}</div>
    </details>
  );
}

function describeFootage({ durationMs, size, frameRateHz, chapters }: ChosenFootage): string[] {
  const details = [formatDuration(durationMs), `${size.width} × ${size.height}`, `${Math.round(frameRateHz)} fps`];
  return chapters.length === 1 ? details : [...details, `${chapters.length} parts`];
}

export function FilesPanel({ project, log }: { project: ProjectState; log: TelemetryLog }): ReactNode {
  const { telemetry, footage } = project;
  const { sendCommand } = useCommand();
  const lapCountText = log.laps.length === 1 ? '1 lap' : `${log.laps.length} laps`;
  return (
    <Panel title="Files">
      <FileRow key={telemetry?.id} name={telemetry?.name} details={[formatDuration(log.durationMs), lapCountText]}>
        <ChooseButton project={project} command="openTelemetry" label="Change session" />
      </FileRow>
      {footage === null ? (
        <ChooseButton project={project} command="openFootage" />
      ) : (
        <FileRow key={footage.id} name={footage.name} details={describeFootage(footage)}>
          <ChooseButton project={project} command="openFootage" label="Change video" />
          <ChooseButton project={project} command="appendChapter" label="Add next part" />
          <button className="quiet" onClick={() => void sendCommand('removeFootage')}>
            Close video
          </button>
        </FileRow>
      )}
    </Panel>
  );
}
