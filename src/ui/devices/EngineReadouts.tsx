import type { ReactNode } from 'react';

export function EngineReadouts(): ReactNode {
  return null;
}
