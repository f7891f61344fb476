import { useState, type ReactNode } from 'react';

import type { PreparedShare } from '../../core/exchange/sessionExporter';
import type { OutputFormat } from '../../core/formats/logWriters';
import type { Session } from '../../core/recording/session';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';
import { TrimDialog } from './TrimDialog';

interface SessionShare {
  /** Opens the share sheet, after an offer to trim when the recording continues away from its track. */
  shareSession: (session: Session, format: OutputFormat) => Promise<void>;
  /** From 0 to 1 while a file is being prepared outside the dialog. */
  progressFraction: number | null;
  /** The caller renders it. */
  trimDialog: ReactNode;
}

export function useSessionShare(failureText = 'Could not share. Free some storage and try again.'): SessionShare {
  const { sessionExporter } = useServices();
  const runAction = useRunAction();
  const [progressFraction, setProgressFraction] = useState<number | null>(null);
  const [offer, setOffer] = useState<PreparedShare | null>(null);

  async function runWithProgress(action: () => Promise<void>): Promise<void> {
    setProgressFraction(0);
    await runAction(action, failureText);
    setProgressFraction(null);
  }

  // The dialog stays until the share sheet has closed, because iOS dismisses a sheet with the dialog under it.
  const acceptOffer = (share: () => Promise<void>): Promise<void> => runWithProgress(share).then(() => setOffer(null));
  const trimmed = offer?.trimmed;

  return {
    shareSession: (session, format) =>
      runWithProgress(async () => {
        const preparedShare = await sessionExporter.prepareShare(session, format, setProgressFraction);
        if (preparedShare.trimmed === null) await preparedShare.shareWhole();
        else setOffer(preparedShare);
      }),
    progressFraction: offer === null ? progressFraction : null,
    trimDialog: trimmed && (
      <TrimDialog
        removedMs={trimmed.removedMs}
        progressFraction={progressFraction}
        onShareTrimmed={() => acceptOffer(trimmed.share)}
        onShareWhole={() => acceptOffer(offer.shareWhole)}
        onDismiss={() => setOffer(null)}
      />
    ),
  };
}
