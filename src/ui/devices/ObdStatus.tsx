import type { ReactNode } from 'react';

export function ObdStatus(): ReactNode {
  return null;
}
