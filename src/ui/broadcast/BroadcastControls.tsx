import type { ReactNode } from 'react';

export function BroadcastControls(): ReactNode {
  return null;
}
