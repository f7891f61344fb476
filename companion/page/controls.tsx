import { useId, type ReactNode } from 'react';

import { formatDuration } from '../../src/core/telemetry/formatting';
import { findBestLap, type Lap } from '../../src/core/telemetry/lap';
import { formatLapDuration } from '../../src/core/timing/lapText';
import type { TaskProgress } from '../progress';

const ICON_PATHS = {
  play: 'M7 4l14 8-14 8z',
  pause: 'M6 4h4v16H6zm8 0h4v16h-4z',
  previous: 'M5 5h3v14H5zm14 0v14L9 12z',
  next: 'M16 5h3v14h-3zM5 5l10 7-10 7z',
  directory: 'M2 4h8l2 3h10v13H2z',
  file: 'M5 2h9l5 5v15H5zm2 2v16h10V8h-4V4z',
};

export function getFileName(filePath: string): string {
  return filePath.replace(/^.*[\\/]/, '');
}

export function formatLapOption(lap: Lap, { laps }: { laps: Lap[] }): string {
  return `Lap ${lap.index} · ${formatLapDuration(lap)}${lap === findBestLap(laps) ? ' · Best' : ''}`;
}

export function Icon({ name }: { name: keyof typeof ICON_PATHS }): ReactNode {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}

interface PanelProps {
  title: string;
  /** Shown at the end of the title's row. */
  headerControl?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, headerControl, children }: PanelProps): ReactNode {
  return (
    <section className="panel" aria-label={title}>
      <div className="row">
        <h2 className="fill">{title}</h2>
        {headerControl}
      </div>
      {children}
    </section>
  );
}

export function Warning({ text }: { text: string | null }): ReactNode {
  return (
    text !== null && (
      <p role="alert" className="warning">
        {text}
      </p>
    )
  );
}

export function Warnings({ texts }: { texts: readonly string[] }): ReactNode {
  return [...new Set(texts)].map((text) => <Warning key={text} text={text} />);
}

interface ProgressProps extends TaskProgress {
  label: string;
  onCancel: () => void;
}

export function Progress({ label, fraction, remainingMs, onCancel }: ProgressProps): ReactNode {
  return (
    <div className="row">
      <div className="fill">
        <p>
          {label} {Math.floor(fraction * 100)} %
          {remainingMs !== null && <span className="secondary"> · {formatDuration(remainingMs + 999)} left</span>}
        </p>
        <progress aria-label={label} value={fraction} />
      </div>
      <button onClick={onCancel}>Cancel</button>
    </div>
  );
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const groupName = useId();
  return (
    <div role="radiogroup" aria-label={label} className="segments">
      {(Object.keys(optionLabels) as Value[]).map((option) => (
        <label key={option} className="option">
          <input type="radio" name={groupName} checked={option === value} onChange={() => onChange(option)} />
          {optionLabels[option]}
        </label>
      ))}
    </div>
  );
}
