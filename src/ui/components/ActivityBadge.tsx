import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { isBroadcasting } from '../../core/broadcast/broadcastState';
import { useIsRecording } from '../hooks/useIsRecording';
import { useServices } from '../servicesContext';
import { Badge } from './Badge';

/** Reminds the rider, away from the Console, that a recording or a stream is running. */
export function ActivityBadge(): ReactNode {
  const isRecording = useIsRecording();
  const isLive = useStore(useServices().broadcaster.store, isBroadcasting);
  // Go Live shows the stream's exact state itself.
  const isOnGoLive = usePathname() === '/go-live';
  if (isLive && !isOnGoLive) return <Badge text={isRecording ? 'REC · Live' : 'Live'} color="recording" />;
  return isRecording && <Badge text="Recording" color="recording" />;
}
