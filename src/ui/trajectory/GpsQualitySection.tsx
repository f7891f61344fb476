import type { ReactNode } from 'react';

import { formatUncertainty, isLapUncertain } from '../../core/timing/lapText';
import { hasPoorReception } from '../../core/trajectory/gpsQuality';
import { AppText } from '../components/AppText';
import { Section } from '../components/Section';
import type { SessionViewProps } from '../sessions/sessionView';

const ADVICE = [
  'Mount the phone where it sees the whole sky, not in a pocket or under a fairing.',
  'Turn off battery saving, and open Trackside a minute before you ride.',
  'For the best times, pair a GPS receiver under Devices.',
];

export function GpsQualitySection({ laps, log }: SessionViewProps): ReactNode {
  const uncertaintiesMs = laps.flatMap(({ kind, uncertaintyMs }) => (kind === 'timed' ? (uncertaintyMs ?? []) : []));
  const typicalMs = uncertaintiesMs.sort((first, second) => first - second).at(uncertaintiesMs.length >> 1);
  const isPoor = log !== null && hasPoorReception(log);
  if (typicalMs === undefined && !isPoor) return null;
  return (
    <Section title="GPS accuracy">
      {isPoor && (
        <AppText variant="strong" color="warning">
          GPS was poor in this session
        </AppText>
      )}
      {typicalMs !== undefined && (
        <AppText>
          A typical lap time is right to {formatUncertainty(typicalMs)}, 19 times in 20.
          {laps.some(isLapUncertain) && ' A time marked ~ can be out by more than 0.3\u00a0s.'}
        </AppText>
      )}
      {isPoor &&
        ADVICE.map((sentence) => (
          <AppText key={sentence} color="secondaryText">
            {sentence}
          </AppText>
        ))}
    </Section>
  );
}
