import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { GAUGE_IDS } from '../../src/core/graphics/gauges/gauge';
import type { TelemetryLog } from '../../src/core/telemetry/telemetryLog';
import type { GaugeChoice } from '../gauges/logGauges';
import type { ProjectState } from '../replay/protocol';
import { clientStore } from './client';
import { Warning } from './controls';
import { ExportPanel } from './panels/ExportPanel';
import { ChooseSessionButton, FilesPanel } from './panels/FilesPanel';
import { GaugesPanel } from './panels/GaugesPanel';
import { SyncPanel } from './panels/SyncPanel';
import { LapList } from './player/LapList';
import { createClockPlayer } from './player/player';
import { Stage } from './player/Stage';
import { Transport } from './player/Transport';
import { createVideoPlayer } from './player/videoPlayer';

/** Without footage, the player's time is telemetry time. */
const IDENTITY_MAPPING = { offsetMs: 0, driftPpm: 0 };

function Welcome({ project }: { project: ProjectState }): ReactNode {
  return (
    <main className="welcome">
      <h2>Put your gauges on your footage</h2>
      <ol>
        <li>Choose the session file that you shared from your phone, or a log from another lap timer.</li>
        <li>Choose the video. If it shows the app’s Sync screen, it lines up by itself.</li>
        <li>Watch it with live gauges, and export all of it or one lap.</li>
      </ol>
      {project.telemetry === null ? (
        <ChooseSessionButton project={project} />
      ) : (
        <p role="status">Opening the session…</p>
      )}
      <p className="secondary">Your files stay on this computer.</p>
    </main>
  );
}

function Workspace({ project, log }: { project: ProjectState; log: TelemetryLog }): ReactNode {
  const { footage } = project;
  const [gaugeChoice, setGaugeChoice] = useState<GaugeChoice>({ gaugeIds: GAUGE_IDS, speedUnit: 'kmh' });
  const player = useMemo(
    () => (footage === null ? createClockPlayer(log.durationMs) : createVideoPlayer(footage)),
    [footage, log],
  );
  useEffect(() => player.dispose, [player]);
  const view = { log, player, mapping: footage === null ? IDENTITY_MAPPING : project.mapping };
  return (
    <div className="workspace">
      <main>
        <Stage {...view} gaugeChoice={gaugeChoice} />
        <Transport {...view} />
        <LapList {...view} />
      </main>
      <aside>
        <div className="panels">
          <FilesPanel project={project} log={log} />
          {footage !== null && <SyncPanel {...view} footage={footage} job={project.alignmentJob} />}
          <GaugesPanel log={log} choice={gaugeChoice} onChange={setGaugeChoice} />
        </div>
        {footage !== null && (
          <ExportPanel {...view} footage={footage} job={project.exportJob} gaugeChoice={gaugeChoice} />
        )}
      </aside>
    </div>
  );
}

export function App(): ReactNode {
  const { project, log, isDisconnected } = useStore(clientStore);
  return (
    <>
      <header>
        <h1>
          Trackside <span className="secondary">Companion</span>
        </h1>
        <Warning
          text={isDisconnected ? 'The companion has stopped. Start it again and open the address it shows.' : null}
        />
      </header>
      {project !== null && (log === null ? <Welcome project={project} /> : <Workspace project={project} log={log} />)}
    </>
  );
}
