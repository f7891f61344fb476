import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { formatDuration } from '../../core/telemetry/formatting';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import type { SecondTap } from '../components/useSecondTap';
import { useSessionShare } from '../exchange/useSessionShare';
import { useLiveSample } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';
import { useRecordingStart } from './useRecordingStart';
import { useResultNavigation } from './useResultNavigation';

export const STOP_CONFIRMATION = { prompt: 'Stop recording?', label: 'Confirm STOP' };

function RecordingTime({ originMs }: { originMs: number }): ReactNode {
  const text = useLiveSample(({ timeMs }) => formatDuration(Math.max(0, timeMs - originMs)));
  return (
    <AppText variant="strong" color="background" allowFontScaling={false}>
      {text}
    </AppText>
  );
}

/** The REC / STOP toggle. */
export function RecordButton({ secondTap }: { secondTap: SecondTap }): ReactNode {
  const { recorder, haptics } = useServices();
  useResultNavigation();
  const recording = useStore(recorder.store, (state) => state.recording);
  const { requestRecording, startDialog } = useRecordingStart(secondTap);
  const { shareSession, progressFraction, trimDialog } = useSessionShare(
    'Saved, but not shared. Try again in Sessions.',
  );
  const [savedFraction, setSavedFraction] = useState<number | null>(null);

  async function stopAndShare(): Promise<void> {
    haptics.playImpact();
    setSavedFraction(0);
    const session = await recorder.stopRecording(setSavedFraction);
    setSavedFraction(1);
    if (session !== null) await shareSession(session, 'srt');
    setSavedFraction(null);
  }

  const requestStop = (): void => secondTap.confirmWhileRiding({ ...STOP_CONFIRMATION, onConfirm: stopAndShare });
  const isRecording = recording !== null;
  const label = isRecording ? 'STOP' : 'REC';
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={isRecording ? requestStop : requestRecording}
        style={styles.button(isRecording)}
      >
        <View style={styles.symbol(isRecording)} />
        <AppText variant="title" color={isRecording ? 'background' : 'text'} allowFontScaling={false}>
          {label}
        </AppText>
        {isRecording && <RecordingTime originMs={recording.originMs} />}
        {!isRecording && savedFraction !== null && (
          <AppText variant="label" allowFontScaling={false}>
            Saving {Math.floor(50 * (savedFraction + (progressFraction ?? 0)))}%
          </AppText>
        )}
      </Touchable>
      {startDialog}
      {trimDialog}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isRecording: boolean) => ({
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: theme.borderWidth,
    borderRadius: theme.cornerRadius,
    borderColor: theme.colors.recording,
    backgroundColor: isRecording ? theme.colors.recording : theme.colors.background,
  }),
  symbol: (isRecording: boolean) => ({
    width: isRecording ? 14 : 20,
    height: isRecording ? 14 : 20,
    borderRadius: isRecording ? 0 : 10,
    backgroundColor: isRecording ? theme.colors.background : theme.colors.recording,
  }),
}));
