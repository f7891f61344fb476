import { millisecondsInDay } from 'date-fns/constants';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { getErrorMessage } from '../../src/core/runtime/errors';
import type { DevHost } from '../browser/devHost';
import { PanelSection } from '../panel/controls';
import { loadSeason } from './loadSeason';

export function SeasonPanel({ host }: { host: DevHost }): ReactNode {
  const [progressFraction, setProgressFraction] = useState<number | null>(null);
  const [errorText, setErrorText] = useState('');

  async function showSeason(): Promise<void> {
    try {
      await loadSeason(host.services, setProgressFraction);
      setErrorText('');
      router.navigate('/sessions');
    } catch (error) {
      setErrorText(getErrorMessage(error));
    }
    setProgressFraction(null);
  }

  return (
    <PanelSection title="Season">
      <button disabled={progressFraction !== null} onClick={() => void showSeason()}>
        Load a season
      </button>
      <button onClick={() => host.simulator.clock.stepWallClock(millisecondsInDay)}>Skip to the next day</button>
      <p>
        {progressFraction === null
          ? 'The season has five track days, with a faster friend.'
          : `${Math.round(100 * progressFraction)} %`}
      </p>
      {errorText !== '' && <p role="alert">{errorText}</p>}
    </PanelSection>
  );
}
