import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { formatRunningTime } from '../../core/telemetry/formatting';
import { findBestLap, getLapEndMs, type Lap, type RunningLap } from '../../core/telemetry/lap';
import { computeDisplayedGapMs, formatLapDuration, getLapNote } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { FittedText } from '../components/FittedText';
import { StatusLine } from '../components/StatusLine';
import { useIsRecording } from '../hooks/useIsRecording';
import { useLiveSample } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';
import { DeltaPanel } from './DeltaPanel';
import { getLapColor } from './lapColor';
import { LiveDelta } from './LiveDelta';
import { ReadinessList } from './ReadinessList';
import { TimingHint } from './TimingHint';
import { useReadinessProblems } from './useReadinessProblems';

const FINISHED_LAP_DISPLAY_MS = 5000;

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
  const text = useLiveSample(({ timeMs }) =>
    formatRunningTime(runningLap === null ? 0 : Math.max(0, timeMs - runningLap.startMs)),
  );
  return <FittedText label="Lap time" text={text} isTight />;
}

function FinishedLap({ laps }: { laps: readonly Lap[] }): ReactNode {
  const lap = laps[laps.length - 1];
  const previousBestLap = lap.kind === 'timed' ? findBestLap(laps.slice(0, -1)) : null;
  const bestLap = findBestLap(laps);
  const color = getLapColor(lap, bestLap);
  const note = getLapNote(lap, bestLap);
  return (
    <>
      <FittedText label="Last lap time" text={formatLapDuration(lap)} color={color} isTight />
      {previousBestLap === null ? (
        <AppText variant="value" color={color} allowFontScaling={false} style={styles.note}>
          Last lap · {note}
        </AppText>
      ) : (
        <DeltaPanel
          deltaMs={computeDisplayedGapMs(lap.durationMs, previousBestLap.durationMs)}
          noteLabel="Last lap"
          noteText={note || 'vs best'}
          noteColor={color}
        />
      )}
    </>
  );
}

function IdleHint({ isManual }: { isManual: boolean }): ReactNode {
  const isRecording = useIsRecording();
  const { isAutomaticRecordingEnabled } = useStore(useServices().timingSettings.store);
  if (isManual) return <TimingHint text="Press START at the line." />;
  if (isRecording) return <TimingHint text="Just ride. Timing starts by itself." />;
  if (isAutomaticRecordingEnabled) return <TimingHint text="Just ride. Recording starts by itself." />;
  return <TimingHint text="Press REC and ride. Laps are timed by GPS." />;
}

export function LapDisplay(): ReactNode {
  const { mode, runningLap, laps } = useStore(useServices().lapTimer.store);
  const isRecording = useIsRecording();
  const problems = useReadinessProblems();
  const isLapJustFinished = useLiveSample(
    ({ timeMs }) => laps.length > 0 && timeMs - getLapEndMs(laps[laps.length - 1]) < FINISHED_LAP_DISPLAY_MS,
  );
  // With the manual timer idle and nothing being recorded, the next REC times automatically.
  const isManual = mode === 'manual' && (isRecording || runningLap !== null || isLapJustFinished);

  function getTitle(): string {
    if (runningLap !== null) return `Lap ${runningLap.index}`;
    if (isManual) return 'Finished';
    if (isRecording) return 'Out lap';
    return problems.length > 0 ? 'Before you ride' : 'Ready';
  }

  function renderFooter(): ReactNode {
    if (runningLap !== null) return isManual ? <TimingHint text="Press LAP at the line." /> : <LiveDelta />;
    return (
      <>
        {problems.length > 0 && <ReadinessList problems={problems} />}
        <IdleHint isManual={isManual} />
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
  note: { textAlign: 'center' },
}));
