import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { setRepeatingTimer } from '../../core/runtime/clock';
import { useCapture } from '../broadcast/useBroadcast';
import { StatusLine } from '../components/StatusLine';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';
import { formatRemainingTime, VIDEO_ERROR_TEXTS } from './videoText';

const REFRESH_INTERVAL_MS = 5000;
/** Less than one session. */
const LOW_REMAINING_MS = 20 * 60_000;

function CameraStatus({ label, isOn }: { label: string; isOn: boolean }): ReactNode {
  const { clock, videoRecorder } = useServices();
  const [remainingMs, setRemainingMs] = useState(videoRecorder.getRemainingMs);
  useWhileVisible(
    useCallback(() => {
      const refreshTime = (): void => setRemainingMs(videoRecorder.getRemainingMs());
      refreshTime();
      return setRepeatingTimer(clock, refreshTime, REFRESH_INTERVAL_MS);
    }, [clock, videoRecorder]),
  );
  if (remainingMs === 0) return <StatusLine icon="videocam-off" color="warning" text={VIDEO_ERROR_TEXTS.storageLow} />;
  const normalColor = isOn ? 'recording' : 'secondaryText';
  const color = remainingMs < LOW_REMAINING_MS ? 'warning' : normalColor;
  return <StatusLine icon="videocam" color={color} text={`${label} · ${formatRemainingTime(remainingMs)} free`} />;
}

/** The Console's line about the video. Nothing while no video is recorded or chosen. */
export function VideoStatus(): ReactNode {
  const { videoRecorder, videoSettings } = useServices();
  const { status, error } = useStore(videoRecorder.store);
  const isChosen = useStore(videoSettings.store, (settings) => settings.isVideoRecorded);
  const isInterrupted = useCapture((state) => state.isInterrupted);
  const displayedError = useCapture(({ permissionError }) => error ?? (isChosen ? permissionError : null));
  if (displayedError !== null)
    return <StatusLine icon="videocam-off" color="warning" text={VIDEO_ERROR_TEXTS[displayedError]} />;
  if (status === 'waiting') {
    return (
      <StatusLine
        icon="videocam-off"
        color="warning"
        text={isInterrupted ? 'Video paused: camera in use' : 'Video starting'}
      />
    );
  }
  if (status === 'recording') return <CameraStatus label="Camera on" isOn />;
  return isChosen && <CameraStatus label="Video at REC" isOn={false} />;
}
