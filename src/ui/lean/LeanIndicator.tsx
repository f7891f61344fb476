import type { ReactNode } from 'react';

export function LeanIndicator(): ReactNode {
  return null;
}
