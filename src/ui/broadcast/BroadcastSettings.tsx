import type { ReactNode } from 'react';

export function BroadcastSettings(): ReactNode {
  return null;
}
