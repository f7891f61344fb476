import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import type { BroadcastState } from '../../core/broadcast/broadcastState';
import { showErrorToast, showToast } from '../components/toasts';
import { useServices } from '../servicesContext';
import { ERROR_TEXTS, listNotices } from './broadcastText';

function announceChange(state: BroadcastState, previous: BroadcastState): void {
  if (state.error !== null && state.error !== previous.error) return showErrorToast(ERROR_TEXTS[state.error].title);
  const newNotice = listNotices(state).find((notice) => !listNotices(previous).includes(notice));
  if (newNotice !== undefined) showToast(newNotice);
}

/** Announces the stream's errors and notices on every screen but Go Live, which lists them. */
export function BroadcastNotices(): ReactNode {
  const { store } = useServices().broadcaster;
  const isOnGoLive = usePathname() === '/go-live';
  useEffect(() => (isOnGoLive ? undefined : store.subscribe(announceChange)), [store, isOnGoLive]);
  return null;
}
