import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';

import { isBroadcasting } from '../../core/broadcast/broadcastState';
import { STATUS_LABELS } from '../broadcast/broadcastText';
import { useBroadcast, useDisplayedStatus } from '../broadcast/useBroadcast';
import { useIsRecording } from '../hooks/useIsRecording';
import { Badge } from './Badge';

/** Reminds the rider, away from the Console, that a recording or a stream is running. */
export function ActivityBadge(): ReactNode {
  const isRecording = useIsRecording();
  const isStreaming = useBroadcast(isBroadcasting);
  const { text, color } = STATUS_LABELS[useDisplayedStatus()];
  // Go Live shows the stream's exact state itself.
  const isOnGoLive = usePathname() === '/go-live';
  if (isStreaming && !isOnGoLive) return <Badge text={isRecording ? `REC · ${text}` : text} color={color} />;
  return isRecording && <Badge text="Recording" color="recording" />;
}
