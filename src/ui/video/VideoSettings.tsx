import { router } from 'expo-router';
import prettyBytes from 'pretty-bytes';
import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ENCODER_PRESETS } from '../../core/capture/captureSettings';
import { isPermissionError } from '../../core/capture/captureState';
import type { VideoSettings } from '../../core/video/videoRecorder';
import { ERROR_TEXTS } from '../broadcast/broadcastText';
import { useCapture } from '../broadcast/useBroadcast';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ListRow } from '../components/ListRow';
import { ProblemPanel } from '../components/ProblemPanel';
import { RowLabel } from '../components/RowLabel';
import { SwitchRow } from '../components/SwitchRow';
import { useIsRecording } from '../hooks/useIsRecording';
import { useRunAction } from '../hooks/useRunAction';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { useSettings } from '../hooks/useSettings';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';
import { useSessionTitle } from '../sessions/useRouteSession';

const LISTED_VIDEO_COUNT = 3;

/** Requests the permissions when it is turned on, so that REC never has to. */
function VideoSwitch({
  name,
  label,
  purpose,
}: {
  name: keyof VideoSettings;
  label: string;
  purpose: string;
}): ReactNode {
  const { capture, videoSettings, streamSettings } = useServices();
  const [settings, saveSettings] = useSettings(videoSettings);
  const { fileBitrateBps, audioBitrateBps } = ENCODER_PRESETS[useStore(streamSettings.store).resolution];
  const permissionError = useCapture((state) => state.permissionError);
  const [hasRequested, setHasRequested] = useState(false);

  async function changeSetting(isOn: boolean): Promise<void> {
    setHasRequested(isOn);
    if (!isOn || !isPermissionError(await capture.requestAccess())) await saveSettings({ [name]: isOn });
  }

  // Go Live explains a missing permission itself, at Start.
  const isErrorShown = hasRequested || (name === 'isVideoRecorded' && settings[name]);
  const description = `${purpose} About ${Math.round(((fileBitrateBps + audioBitrateBps) * 60) / 8e6)}\u00a0MB a minute.`;
  return (
    <>
      <SwitchRow label={label} description={description} isOn={settings[name]} onChange={changeSetting} />
      {permissionError !== null && isErrorShown && (
        <ProblemPanel {...ERROR_TEXTS[permissionError]}>
          <Button label="Open phone settings" onPress={capture.openSystemSettings} />
        </ProblemPanel>
      )}
    </>
  );
}

export function RecordVideoSwitch(): ReactNode {
  return <VideoSwitch name="isVideoRecorded" label="Record video" purpose="REC also films, with gauges." />;
}

/** Hidden while REC is filming, when "off" would be false. */
export function StreamCopySwitch(): ReactNode {
  const { isVideoRecorded } = useStore(useServices().videoSettings.store);
  const isRecording = useIsRecording();
  if (isVideoRecorded && isRecording) return null;
  return (
    <VideoSwitch name="isStreamCopyKept" label="Keep a copy" purpose="Going live starts a recording with video." />
  );
}

function VideoSizeRow({ sessionId, sizeBytes }: { sessionId: string; sizeBytes: number }): ReactNode {
  const title = useSessionTitle(
    useSessionQuery(useCallback(({ sessions }) => sessions.findSession(sessionId), [sessionId])),
  );
  return (
    <ListRow onPress={() => router.navigate(`/sessions/${sessionId}`)}>
      <RowLabel variant="body" title={title} />
      <AppText variant="caption">{prettyBytes(sizeBytes)}</AppText>
    </ListRow>
  );
}

/** The space that videos take, and links to the sessions with the largest. */
export function VideoStorage(): ReactNode {
  const { videoLibrary } = useServices();
  const runAction = useRunAction();
  const [sizes, setSizes] = useState<{ sessionId: string; sizeBytes: number }[]>([]);
  useWhileVisible(
    useCallback(() => {
      const measureSizes = (): void =>
        void runAction(async () => setSizes(await videoLibrary.measureSizes()), 'Could not measure the videos.');
      measureSizes();
      return videoLibrary.onChange(measureSizes);
    }, [videoLibrary, runAction]),
  );
  if (sizes.length === 0) return null;
  const totalBytes = sizes.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return (
    <>
      <AppText>Videos take {prettyBytes(totalBytes)} on this phone.</AppText>
      {sizes.slice(0, LISTED_VIDEO_COUNT).map((size) => (
        <VideoSizeRow key={size.sessionId} {...size} />
      ))}
    </>
  );
}
