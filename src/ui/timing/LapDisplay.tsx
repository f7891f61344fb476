import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { findBestLap, getLapEndMs, type Lap, type RunningLap } from '../../core/telemetry/lap';
import { formatLapDuration, getLapNote } from '../../core/timing/lapText';
import { selectIdleHint, type IdleHint } from '../../core/timing/live/readiness';
import { AppText } from '../components/AppText';
import { FittedText } from '../components/FittedText';
import { StatusLine } from '../components/StatusLine';
import { useIsRecording } from '../hooks/useIsRecording';
import { useLiveSample } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';
import { DeltaPanel, describeDelta } from './DeltaPanel';
import { getLapColor } from './lapColor';
import { ReadinessList } from './ReadinessList';
import {
  computeLastLapGapMs,
  formatSectorTime,
  useLiveDelta,
  useRecentSector,
  useRunningTimeText,
} from './useLiveTimes';
import { useReadinessProblems } from './useReadinessProblems';

const FINISHED_LAP_DISPLAY_MS = 5000;

const IDLE_HINT_TEXTS: Record<IdleHint, string> = {
  timingStarts: 'Just ride. Timing starts by itself.',
  recordingStarts: 'Just ride. Recording starts by itself.',
  pressRecord: 'Press REC and ride. Laps are timed by GPS.',
  noGps: 'Without GPS, time your laps with START and LAP.',
  noStorage: 'Free some storage before you record.',
};

/** Shows the idle hint, where the Console otherwise shows the delta. */
function Hint({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" allowFontScaling={false} numberOfLines={2} style={styles.centered}>
      {text}
    </AppText>
  );
}

function Header({ title, isManual }: { title: string; isManual: boolean }): ReactNode {
  return (
    <View style={styles.header}>
      <AppText variant="strong" allowFontScaling={false} style={styles.title}>
        {title}
      </AppText>
      <StatusLine
        icon={isManual ? 'touch-app' : 'sports-score'}
        text={isManual ? 'Manual timing' : 'Automatic timing'}
        color="secondaryText"
      />
    </View>
  );
}

function LapClock({ runningLap }: { runningLap: RunningLap | null }): ReactNode {
  return <FittedText label="Lap time" text={useRunningTimeText(runningLap)} isTight />;
}

function LiveDelta({ runningLap }: { runningLap: RunningLap }): ReactNode {
  const { referenceName, ...delta } = useLiveDelta(runningLap);
  const sector = useRecentSector();
  if (referenceName === null && delta.noteColor !== 'warning')
    return <Hint text="The delta appears after your first timed lap." />;
  const sectorNote = sector && {
    noteLabel: `Sector ${sector.index}  ${describeDelta(sector.gapMs).text}`,
    noteText: formatSectorTime(sector),
    noteColor: describeDelta(sector.gapMs).color,
  };
  const noteLabel = referenceName === null ? 'Predicted' : `Predicted · vs ${referenceName}`;
  return <DeltaPanel noteLabel={noteLabel} {...delta} {...sectorNote} />;
}

/** The delta belongs to the GPS lap, which runs beside the pressed one. */
function ManualLapFooter(): ReactNode {
  const { deltaMs } = useLiveDelta(null);
  if (deltaMs === null) return <Hint text="Press LAP at the line." />;
  return (
    <DeltaPanel deltaMs={deltaMs} noteLabel="Press LAP at the line." noteText="GPS delta" noteColor="secondaryText" />
  );
}

function FinishedLap({ laps }: { laps: readonly Lap[] }): ReactNode {
  const [lap, bestLap, gapMs] = [laps[laps.length - 1], findBestLap(laps), computeLastLapGapMs(laps)];
  const color = getLapColor(lap, bestLap);
  const note = getLapNote(lap, bestLap);
  return (
    <>
      <FittedText label="Last lap time" text={formatLapDuration(lap)} color={color} isTight />
      {gapMs === null ? (
        <AppText variant="value" color={color} allowFontScaling={false} style={styles.centered}>
          Last lap · {note}
        </AppText>
      ) : (
        <DeltaPanel deltaMs={gapMs} noteLabel="Last lap" noteText={note || 'vs best'} noteColor={color} />
      )}
    </>
  );
}

export function LapDisplay(): ReactNode {
  const { lapTimer, automaticTiming, isAutomaticRecordingArmedStore } = useServices();
  const { mode, runningLap, laps } = useStore(lapTimer.store);
  const isRecording = useIsRecording();
  const isTiming = useStore(automaticTiming.isActiveStore);
  const isArmed = useStore(isAutomaticRecordingArmedStore);
  const problems = useReadinessProblems();
  const isLapJustFinished = useLiveSample(
    ({ timeMs }) => laps.length > 0 && timeMs - getLapEndMs(laps[laps.length - 1]) < FINISHED_LAP_DISPLAY_MS,
  );
  // With the manual timer idle and nothing being recorded, the next REC times automatically.
  const isManual = mode === 'manual' && (isRecording || runningLap !== null || isLapJustFinished);

  function getTitle(): string {
    if (runningLap !== null) return `Lap ${runningLap.index}`;
    if (isManual || (isTiming && laps.length > 0)) return 'Finished';
    if (isTiming) return 'Out lap';
    return problems.length > 0 ? 'Before you ride' : 'Ready';
  }

  function renderFooter(): ReactNode {
    if (runningLap !== null) return isManual ? <ManualLapFooter /> : <LiveDelta runningLap={runningLap} />;
    return (
      <>
        {problems.length > 0 && <ReadinessList problems={problems} />}
        <Hint
          text={
            isManual ? 'Press START at the line.' : IDLE_HINT_TEXTS[selectIdleHint({ problems, isTiming, isArmed })]
          }
        />
      </>
    );
  }

  return (
    <View style={styles.display}>
      <Header title={getTitle()} isManual={isManual} />
      {isLapJustFinished ? (
        <FinishedLap laps={laps} />
      ) : (
        <>
          <LapClock runningLap={runningLap} />
          {renderFooter()}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ space }, { screen }) => ({
  display: { flex: 1, paddingBottom: space.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  title: { fontSize: Math.max(19, Math.round(screen.height * 0.03)) },
  centered: { textAlign: 'center' },
}));
