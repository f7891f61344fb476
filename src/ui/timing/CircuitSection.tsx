import type { ReactNode } from 'react';

import type { SessionViewProps } from '../sessions/useSessionLog';

export function CircuitSection(_props: SessionViewProps): ReactNode {
  return null;
}
