import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { MIN_FREE_BYTES_TO_START, RecordingError } from '../../core/recording/recorder';
import { formatDuration } from '../../core/telemetry/formatting';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { useSessionShare } from '../exchange/useSessionShare';
import { useLiveSample } from '../hooks/useLiveStore';
import { useServices } from '../servicesContext';
import { LocationDialog, type MissingPermission } from './LocationDialog';

const REFUSALS: Record<RecordingError['code'], { title: string; text: string }> = {
  insufficientStorage: {
    title: 'Not enough storage',
    text: `Recording needs ${MIN_FREE_BYTES_TO_START / 1e6} MB of free space. Delete old sessions or other files, then press REC again.`,
  },
  fileNotCreated: {
    title: 'Could not start recording',
    text: 'The session file could not be created. Check the phone’s storage, then press REC again.',
  },
};

function RecordingTime({ originMs }: { originMs: number }): ReactNode {
  const text = useLiveSample(({ timeMs }) => formatDuration(Math.max(0, timeMs - originMs)));
  return (
    <AppText variant="strong" color="background" allowFontScaling={false}>
      {text}
    </AppText>
  );
}

/** The REC / STOP toggle, with the permission and storage dialogs that can precede a recording. */
export function RecordButton(): ReactNode {
  const { recorder, phoneGps, sampler, haptics, logger } = useServices();
  const recording = useStore(recorder.store, (state) => state.recording);
  const { shareSession, trimDialog } = useSessionShare('Saved, but not shared. Try again in Sessions.');
  const [missingPermission, setMissingPermission] = useState<MissingPermission | null>(null);
  const [refusalCode, setRefusalCode] = useState<RecordingError['code'] | null>(null);

  function startRecording(): void {
    setMissingPermission(null);
    try {
      recorder.startRecording();
      haptics.playImpact();
    } catch (error) {
      logger.error('REC was refused', error);
      setRefusalCode(error instanceof RecordingError ? error.code : 'fileNotCreated');
    }
  }

  async function requestRecording(): Promise<void> {
    const hasExternalFix = sampler.displayStore.getState().values.fix?.source === 'external';
    const isPositionAvailable = hasExternalFix || phoneGps.permissionStore.getState() === 'granted';
    const permission = isPositionAvailable ? 'granted' : await phoneGps.requestPermission();
    if (permission === 'granted') startRecording();
    else setMissingPermission(permission);
  }

  async function stopAndShare(): Promise<void> {
    haptics.playImpact();
    const session = await recorder.stopRecording();
    if (session !== null) await shareSession(session, 'srt');
  }

  const isRecording = recording !== null;
  const label = isRecording ? 'STOP' : 'REC';
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={() => void (isRecording ? stopAndShare() : requestRecording())}
        style={({ pressed }) => styles.button(isRecording, pressed)}
      >
        <View style={styles.symbol(isRecording)} />
        <AppText variant="title" color={isRecording ? 'background' : 'text'} allowFontScaling={false}>
          {label}
        </AppText>
        {isRecording && <RecordingTime originMs={recording.originMs} />}
      </Pressable>
      {trimDialog}
      {missingPermission !== null && (
        <LocationDialog
          permission={missingPermission}
          onRecordAnyway={startRecording}
          onDismiss={() => setMissingPermission(null)}
        />
      )}
      {refusalCode !== null && (
        <Dialog title={REFUSALS[refusalCode].title} onDismiss={() => setRefusalCode(null)}>
          <AppText>{REFUSALS[refusalCode].text}</AppText>
          <Button variant="filled" label="OK" onPress={() => setRefusalCode(null)} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isRecording: boolean, isPressed: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    width: 152,
    borderWidth: theme.borderWidth,
    borderRadius: theme.cornerRadius,
    borderColor: theme.colors.recording,
    backgroundColor: isRecording ? theme.colors.recording : theme.colors.background,
    opacity: isPressed ? theme.pressedOpacity : 1,
  }),
  symbol: (isRecording: boolean) => ({
    width: isRecording ? 14 : 20,
    height: isRecording ? 14 : 20,
    borderRadius: isRecording ? 0 : 10,
    backgroundColor: isRecording ? theme.colors.background : theme.colors.recording,
  }),
}));
