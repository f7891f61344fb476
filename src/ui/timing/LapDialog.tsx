import { useState, type ReactNode } from 'react';

import type { Lap, LapKind } from '../../core/telemetry/lap';
import { formatLapDuration, formatUncertainty } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

const EXPLANATIONS: Record<LapKind, string> = {
  timed: 'Cut a chicane, or lent the bike? An excluded lap stays in the list, but is never a best.',
  excluded: 'You excluded this lap, so it is never a best.',
  out: 'This lap began in the pit lane or at a crawl, so it is never a best.',
  in: 'This lap ended in the pit lane or at a crawl, so it is never a best.',
  pit: 'This lap includes a stop or a trip through the pits, so it is never a best.',
  gpsGap: 'GPS was lost during this lap. Its time is an estimate, so it is never a best.',
  poorGps:
    'GPS was too inaccurate at the line for a precise time, so this lap is never a best. Give the phone a clear view of the sky.',
  partial: 'This was not a whole lap, so it is never a best.',
  otherTrack: 'This lap took another layout than most of this session, so it is not a best on this one.',
  standing: 'This lap was timed from a standing start, so it is never the best flying lap.',
};

/** Shows whether a lap counts and why, and lets the rider exclude it or count it again. */
export function LapDialog({
  sessionId,
  lap,
  onClose,
}: {
  sessionId: string;
  lap: Lap;
  onClose: () => void;
}): ReactNode {
  const { sessionLibrary } = useServices();
  const runAction = useRunAction();
  const [isSaving, setIsSaving] = useState(false);
  const isCounted = lap.kind === 'timed';

  async function toggleExclusion(): Promise<void> {
    setIsSaving(true);
    if (await runAction(() => sessionLibrary.setLapExclusion(sessionId, lap, isCounted))) onClose();
    else setIsSaving(false);
  }

  return (
    <Dialog
      title={`Lap ${lap.index}: ${formatLapDuration(lap)}`}
      onDismiss={onClose}
      buttons={
        <ButtonRow>
          <Button label="Close" onPress={onClose} />
          {(isCounted || lap.kind === 'excluded') && (
            <Button
              variant="filled"
              label={isCounted ? 'Exclude lap' : 'Count lap again'}
              isDisabled={isSaving}
              onPress={toggleExclusion}
            />
          )}
        </ButtonRow>
      }
    >
      <AppText>{EXPLANATIONS[lap.kind]}</AppText>
      {lap.uncertaintyMs !== null && (
        <AppText color="secondaryText">This time is right to {formatUncertainty(lap.uncertaintyMs)}.</AppText>
      )}
    </Dialog>
  );
}
