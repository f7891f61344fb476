import type { ReactNode } from 'react';

import type { SessionViewProps } from '../sessions/useSessionLog';
import { CircuitHistorySection } from './CircuitHistorySection';
import { NoteSection } from './NoteSection';

export function SessionHistorySections({ session }: SessionViewProps): ReactNode {
  return (
    <>
      <CircuitHistorySection session={session} />
      <NoteSection session={session} />
    </>
  );
}
