import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { clientStore } from './client';
import { SegmentedControl, Warning } from './controls';
import { DayView } from './DayView';
import { ExportStatus } from './panels/ExportPanel';
import { ChooseButton, type SourceProps } from './panels/FilesPanel';
import { Workspace } from './Workspace';

const TAB_LABELS = { '0': 'Session', '1': 'Second session', day: 'Whole day' };
type Tab = keyof typeof TAB_LABELS;

function Welcome(props: SourceProps): ReactNode {
  const isFirst = props.sourceIndex === 0;
  return (
    <main className="welcome">
      <h2>{isFirst ? 'Put your gauges on your footage' : 'Compare laps of two sessions'}</h2>
      <ol>
        <li>
          Choose the session file that you shared from your phone, a log from another lap timer, or a GoPro video with
          GPS.
        </li>
        <li>Choose the onboard video. It lines up by itself.</li>
        <li>
          {isFirst
            ? 'Watch it with live gauges, and export all of it, one lap, or two laps side by side.'
            : 'Pick a lap of the other session under “Compare with”, and watch the two side by side.'}
        </li>
      </ol>
      {props.source.telemetry === null ? (
        <ChooseButton {...props} command="openTelemetry" />
      ) : (
        <p role="status">Opening the session…</p>
      )}
      <p className="secondary">Your files stay on this computer.</p>
    </main>
  );
}

export function App(): ReactNode {
  const { project, sessions, problem } = useStore(clientStore);
  const [tab, setTab] = useState<Tab>('0');
  const sources = project?.sources.map((source, sourceIndex) => ({
    source,
    sourceIndex,
    session: sessions[source.telemetry?.id ?? ''] ?? null,
  }));
  const [shown, other] = (tab === '1' ? sources?.toReversed() : sources) ?? [];
  return (
    <>
      <header>
        <h1>
          Trackside <span className="secondary">Companion</span>
        </h1>
        <SegmentedControl label="View" optionLabels={TAB_LABELS} value={tab} onChange={setTab} />
        <div className="fill">
          {problem === null ? <ExportStatus job={project?.exportJob ?? null} /> : <Warning text={problem} />}
        </div>
      </header>
      {project === null ? null : tab === 'day' ? (
        <DayView project={project} onOpenPair={() => setTab('0')} />
      ) : shown.session === null ? (
        <Welcome {...shown} />
      ) : (
        <Workspace key={shown.source.telemetry?.id} {...shown} session={shown.session} other={other} />
      )}
    </>
  );
}
