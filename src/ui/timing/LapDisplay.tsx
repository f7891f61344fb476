import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { formatRunningTime } from '../../core/telemetry/formatting';
import { findBestLap, getLapEndMs, type Lap, type RunningLap } from '../../core/telemetry/lap';
import { computeDisplayedGapMs, formatLapDuration, LAP_KIND_LABELS } from '../../core/timing/lapText';
import type { LapTimerState } from '../../core/timing/lapTimerState';
import { AppText } from '../components/AppText';
import { FittedText } from '../components/FittedText';
import { StatusLine } from '../components/StatusLine';
import { useLiveSample } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';
import { DeltaPanel, LiveDelta } from './DeltaPanel';
import { ReadinessList, useReadinessProblems } from './ReadinessList';
import { TimingHint } from './TimingHint';

const FINISHED_LAP_DISPLAY_MS = 5000;

function LapClock({ runningLap }: { runningLap: RunningLap | null }): ReactNode {
  const text = useLiveSample(({ timeMs }) =>
    formatRunningTime(runningLap === null ? 0 : Math.max(0, timeMs - runningLap.startMs)),
  );
  return <FittedText label="Lap time" text={text} style={styles.clock} />;
}

function FinishedLap({ laps }: { laps: readonly Lap[] }): ReactNode {
  const lap = laps[laps.length - 1];
  const previousBestLap = lap.kind === 'timed' ? findBestLap(laps.slice(0, -1)) : null;
  const isBest = findBestLap(laps) === lap;
  const color = isBest ? 'best' : lap.kind === 'timed' ? 'text' : 'secondaryText';
  return (
    <>
      <FittedText label="Last lap time" text={formatLapDuration(lap)} color={color} style={styles.clock} />
      <View style={styles.panel}>
        <DeltaPanel
          deltaMs={previousBestLap && computeDisplayedGapMs(lap.durationMs, previousBestLap.durationMs)}
          noteLabel="Last lap"
          noteText={isBest ? 'Best' : LAP_KIND_LABELS[lap.kind] || 'vs best'}
          noteColor={color}
        />
      </View>
    </>
  );
}

function RunningPanel({ mode }: Pick<LapTimerState, 'mode'>): ReactNode {
  if (mode === 'automatic') return <LiveDelta />;
  return <TimingHint text="Press LAP at the line. Automatic timing is off until the next REC." />;
}

export function LapDisplay(): ReactNode {
  const { lapTimer, recorder, timingSettings } = useServices();
  const { mode, runningLap, laps } = useStore(lapTimer.store);
  const isRecording = useStore(recorder.store, ({ recording }) => recording !== null);
  const startsAutomatically = useStore(timingSettings.store, (settings) => settings.isAutomaticRecordingEnabled);
  const problems = useReadinessProblems();
  const isLapJustFinished = useLiveSample(
    ({ timeMs }) => laps.length > 0 && timeMs - getLapEndMs(laps[laps.length - 1]) < FINISHED_LAP_DISPLAY_MS,
  );
  // With the manual timer idle and nothing being recorded, the next REC times automatically.
  const isManual = mode === 'manual' && (isRecording || runningLap !== null || isLapJustFinished);

  function getTitle(): string {
    if (runningLap !== null) return `Lap ${runningLap.index}`;
    if (isRecording && !isManual) return 'Out lap';
    return problems.length > 0 ? 'Before you ride' : 'Ready';
  }

  function getIdleHint(): string {
    if (isManual) return 'Press START at the line.';
    if (isRecording) return 'Just ride. Timing starts by itself after the first time around.';
    return startsAutomatically
      ? 'Just ride. Recording and timing start by themselves.'
      : 'Press REC and ride. Laps are timed by GPS.';
  }

  return (
    <View style={styles.display}>
      <View style={styles.header}>
        <AppText variant="strong" allowFontScaling={false}>
          {getTitle()}
        </AppText>
        <StatusLine
          icon={isManual ? 'touch-app' : 'sports-score'}
          text={isManual ? 'Manual timing' : 'Automatic timing'}
          color="secondaryText"
        />
      </View>
      {isLapJustFinished ? (
        <FinishedLap laps={laps} />
      ) : (
        <>
          <LapClock runningLap={runningLap} />
          <View style={styles.panel}>
            {runningLap !== null && <RunningPanel mode={mode} />}
            {runningLap === null &&
              (problems.length > 0 ? <ReadinessList problems={problems} /> : <TimingHint text={getIdleHint()} />)}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  display: { flex: 1, paddingBottom: space.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  // Digits fill only 71 % of their line, so the readout can overlap its neighbors.
  clock: { flex: 5, marginVertical: -6, pointerEvents: 'none' },
  panel: { flex: 4, justifyContent: 'center' },
}));
