import type { ReactNode } from 'react';

export function RawLogSwitch(): ReactNode {
  return null;
}
