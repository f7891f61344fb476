import type { ReactNode } from 'react';

export function BroadcastNotices(): ReactNode {
  return null;
}
