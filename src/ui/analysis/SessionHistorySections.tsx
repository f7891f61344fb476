import type { ReactNode } from 'react';

import type { SessionViewProps } from '../sessions/useSessionLog';

export function SessionHistorySections(_props: SessionViewProps): ReactNode {
  return null;
}
