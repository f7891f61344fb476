import { useState, type ReactNode } from 'react';

import { formatDuration } from '../../../src/core/telemetry/formatting';
import type { TelemetryLog } from '../../../src/core/telemetry/telemetryLog';
import type { ChosenFootage, SourceState } from '../../replay/protocol';
import { useCommand } from '../client';
import { Panel } from '../controls';
import { FileDialog } from '../FileDialog';

const DIALOG_TITLES = {
  openTelemetry: 'Choose session',
  openFootage: 'Choose video',
  appendChapter: 'Add the next part',
};

export interface SourceProps {
  source: SourceState;
  sourceIndex: number;
}

interface ChooseButtonProps extends SourceProps {
  command: keyof typeof DIALOG_TITLES;
  /** Without a label, the button is the main action and has the dialog's title. */
  label?: string;
}

function ChooseDialog({
  source: { telemetry, footage },
  sourceIndex,
  command,
  onClose,
}: ChooseButtonProps & { onClose: () => void }): ReactNode {
  const { sendCommand, errorMessage } = useCommand();
  const isTelemetry = command === 'openTelemetry';
  async function openFile(filePath: string): Promise<void> {
    if (await sendCommand(command, { sourceIndex, filePath })) onClose();
  }
  return (
    <FileDialog
      title={DIALOG_TITLES[command]}
      kind={isTelemetry ? 'telemetry' : 'video'}
      directoryPath={(isTelemetry ? telemetry : (footage ?? telemetry))?.directoryPath ?? ''}
      errorMessage={errorMessage && `This file can’t be opened. ${errorMessage}`}
      onChoose={openFile}
      onClose={onClose}
    />
  );
}

export function ChooseButton(props: ChooseButtonProps): ReactNode {
  const { command, label } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button className={label === undefined ? 'primary' : 'quiet'} onClick={() => setIsOpen(true)}>
        {label ?? DIALOG_TITLES[command]}
      </button>
      {isOpen && <ChooseDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function FileRow({ name, details, children }: { name?: string; details: string[]; children: ReactNode }): ReactNode {
  return (
    <details className="disclosure">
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

export function FilesPanel({ log, ...props }: SourceProps & { log: TelemetryLog }): ReactNode {
  const { telemetry, footage } = props.source;
  const { sendCommand } = useCommand();
  const lapCountText = log.laps.length === 1 ? '1 lap' : `${log.laps.length} laps`;
  return (
    <Panel title="Files">
      <FileRow key={telemetry?.id} name={telemetry?.name} details={[formatDuration(log.durationMs), lapCountText]}>
        <ChooseButton {...props} command="openTelemetry" label="Change session" />
      </FileRow>
      {footage === null ? (
        <ChooseButton {...props} command="openFootage" />
      ) : (
        <FileRow key={footage.id} name={footage.name} details={describeFootage(footage)}>
          <ChooseButton {...props} command="openFootage" label="Change video" />
          <ChooseButton {...props} command="appendChapter" label="Add next part" />
          <button
            className="quiet"
            onClick={() => void sendCommand('removeFootage', { sourceIndex: props.sourceIndex })}
          >
            Close video
          </button>
        </FileRow>
      )}
    </Panel>
  );
}
