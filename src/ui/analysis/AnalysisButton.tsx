import type { ReactNode } from 'react';

import type { SessionViewProps } from '../sessions/useSessionLog';

export function AnalysisButton(_props: SessionViewProps): ReactNode {
  return null;
}
