import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

const PART_TEXTS = { gate: 'start/finish line', sectorEnds: 'sectors', turns: 'turns', name: 'name' };

/** Prompts to update a saved track with an imported file's line, sectors and name. */
export function TrackOfferDialog(): ReactNode {
  const { tracks, trackExchange } = useServices();
  const runAction = useRunAction();
  const offer = useStore(trackExchange.offerStore).at(0) ?? null;
  const track = offer && tracks.findTrack(offer.trackId);
  if (offer === null || track === null) return null;
  const partsText = Object.entries(PART_TEXTS)
    .flatMap(([key, text]) => (key in offer.patch ? text : []))
    .join(', ')
    .replace(/, ([^,]*)$/, ' and $1');
  const declineOffer = (): void => trackExchange.answerOffer(false);
  return (
    <Dialog
      key={track.id}
      title="Use this file’s track setup?"
      isNotice
      onDismiss={declineOffer}
      buttons={
        <ButtonRow>
          <Button label="Keep mine" onPress={declineOffer} />
          <Button
            variant="filled"
            label="Use the file’s"
            onPress={() => runAction(() => trackExchange.answerOffer(true))}
          />
        </ButtonRow>
      }
    >
      <AppText>
        The file has its own {partsText} for “{track.name}”.
        {'gate' in offer.patch && ' If you use its line, all your sessions there are timed at it.'}
      </AppText>
    </Dialog>
  );
}
