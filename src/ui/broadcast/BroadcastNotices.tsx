import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import type { BroadcastState } from '../../core/broadcast/broadcastState';
import type { CaptureState } from '../../core/capture/captureState';
import { combineSubscriptions } from '../../core/runtime/subscription';
import type { VideoState } from '../../core/video/videoRecorder';
import { showErrorToast, showToast } from '../components/toasts';
import { useServices } from '../servicesContext';
import { VIDEO_ERROR_TEXTS } from '../video/videoText';
import { ERROR_TEXTS, listNotices } from './broadcastText';

function announceStreamError({ error }: BroadcastState, previous: BroadcastState): void {
  if (error !== null && error !== previous.error) showErrorToast(ERROR_TEXTS[error].title);
}

function announceVideoError({ error }: VideoState, previous: VideoState): void {
  if (error !== null && error !== previous.error) showErrorToast(VIDEO_ERROR_TEXTS[error]);
}

function announceNotice(state: CaptureState, previous: CaptureState): void {
  const newNotice = listNotices(state).find((notice) => !listNotices(previous).includes(notice));
  if (newNotice !== undefined) showToast(newNotice);
}

/** Announces errors and notices of the camera. Go Live lists those of the stream itself. */
export function BroadcastNotices(): ReactNode {
  const { broadcaster, capture, videoRecorder } = useServices();
  const isOnGoLive = usePathname() === '/go-live';
  useEffect(() => videoRecorder.store.subscribe(announceVideoError), [videoRecorder]);
  useEffect(() => {
    if (isOnGoLive) return undefined;
    return combineSubscriptions(
      broadcaster.store.subscribe(announceStreamError),
      capture.store.subscribe(announceNotice),
    );
  }, [broadcaster, capture, isOnGoLive]);
  return null;
}
