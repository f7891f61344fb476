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

/** These screens show the video's error in a line of their own, and a toast would cover their times. */
const VIDEO_STATUS_PATHS = ['/', '/lock'];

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
  const pathname = usePathname();
  const isOnGoLive = pathname === '/go-live';
  const hasVideoStatus = VIDEO_STATUS_PATHS.includes(pathname);
  useEffect(
    () => (hasVideoStatus ? undefined : videoRecorder.store.subscribe(announceVideoError)),
    [videoRecorder, hasVideoStatus],
  );
  useEffect(() => {
    if (isOnGoLive) return undefined;
    return combineSubscriptions(
      broadcaster.store.subscribe(announceStreamError),
      capture.store.subscribe(announceNotice),
    );
  }, [broadcaster, capture, isOnGoLive]);
  return null;
}
