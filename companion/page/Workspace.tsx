import { useEffect, useMemo, useState, type ReactNode } from 'react';

import type { Session } from '../files/readSession';
import { getMapping } from '../replay/protocol';
import { AnalysisSection } from './analysis/AnalysisSection';
import { useComparison, type LoadedSource } from './analysis/useComparison';
import { ExportPanel } from './panels/ExportPanel';
import { FilesPanel, type SourceProps } from './panels/FilesPanel';
import { GaugesPanel } from './panels/GaugesPanel';
import { SyncPanel } from './panels/SyncPanel';
import { LapList } from './player/LapList';
import { createClockPlayer } from './player/player';
import { GaugeStage, PairStage } from './player/stages';
import { Transport } from './player/Transport';
import { createVideoPlayer } from './player/videoPlayer';

/** Without footage, the player's time is telemetry time. */
const IDENTITY_MAPPING = { offsetMs: 0, driftPpm: 0 };

export function Workspace({ other, ...props }: SourceProps & { session: Session; other: LoadedSource }): ReactNode {
  const {
    source: { footage },
    session: { log },
  } = props;
  const [isVertical, setIsVertical] = useState(false);
  const player = useMemo(
    () => (footage === null ? createClockPlayer(log.durationMs) : createVideoPlayer(footage)),
    [footage, log],
  );
  useEffect(() => player.dispose, [player]);
  const view = { log, player, mapping: footage === null ? IDENTITY_MAPPING : getMapping(props.source) };
  const comparison = useComparison(view, props, other);
  const { shownPair } = comparison;
  return (
    <div className="workspace">
      <main>
        <div className="screen">
          {shownPair === null ? (
            <GaugeStage {...view} isVertical={isVertical} />
          ) : (
            <PairStage {...view} isVertical={isVertical} shownPair={shownPair} />
          )}
          <Transport {...view} />
        </div>
        <LapList {...view} />
        <AnalysisSection {...view} comparison={comparison} />
      </main>
      <aside>
        <FilesPanel {...props} log={log} />
        {footage !== null && <SyncPanel {...view} {...props} footage={footage} />}
        <GaugesPanel {...view} isVertical={isVertical} />
        {footage !== null && (
          <ExportPanel key={footage.id} {...view} {...props} {...{ footage, shownPair, isVertical, setIsVertical }} />
        )}
      </aside>
    </div>
  );
}
