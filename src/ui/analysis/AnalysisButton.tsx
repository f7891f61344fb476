import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import type { SessionViewProps } from '../sessions/useSessionLog';

export function AnalysisButton({ session }: SessionViewProps): ReactNode {
  return (
    <Button icon="insights" label="Analysis" onPress={() => router.navigate(`/sessions/${session.id}/analysis`)} />
  );
}
