import { useTransition, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';
import type { SessionViewProps } from '../sessions/useSessionLog';

export function ShareFileButton({ session }: SessionViewProps): ReactNode {
  const { sessionLibrary } = useServices();
  const runAction = useRunAction();
  const [isSharing, startTransition] = useTransition();
  const shareFile = (): void =>
    startTransition(async () => {
      await runAction(
        () => sessionLibrary.shareRecording(session),
        'Could not share. Free some storage and try again.',
      );
    });
  return <Button variant="filled" icon="share" label="Share file" isDisabled={isSharing} onPress={shareFile} />;
}
