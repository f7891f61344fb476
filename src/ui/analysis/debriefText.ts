import type { PassMeasures } from '../../core/analysis/cornerPasses';
import type { Finding } from '../../core/analysis/debrief';
import { formatDistance } from '../../core/telemetry/formatting';
import { SPEED_UNIT_LABELS, type SpeedUnit } from '../../core/telemetry/units';
import { formatSpeed, joinPhrases } from './analysisText';

function describeSpeed(amountKmh: number, speedUnit: SpeedUnit): string {
  return `${formatSpeed(Math.abs(amountKmh), speedUnit)} ${SPEED_UNIT_LABELS[speedUnit]} ${amountKmh < 0 ? 'slower' : 'faster'}`;
}

function describeApexSpeed(amountKmh: number, speedUnit: SpeedUnit): string {
  return `were ${describeSpeed(amountKmh, speedUnit)} at the apex`;
}

function describeDelay(delayM: number, speedUnit: SpeedUnit): string {
  return `${formatDistance(Math.abs(delayM), speedUnit)} ${delayM < 0 ? 'earlier' : 'later'}`;
}

/** In the order in which they happen in a corner. */
const PHRASE_BUILDERS: Record<keyof PassMeasures, (amount: number, speedUnit: SpeedUnit) => string> = {
  approachSpeedKmh: (amount, speedUnit) => `arrived ${describeSpeed(amount, speedUnit)}`,
  brakingPointM: (amount, speedUnit) => `braked ${describeDelay(-amount, speedUnit)}`,
  entrySpeedKmh: (amount, speedUnit) => `turned in ${describeSpeed(amount, speedUnit)}`,
  minSpeedKmh: describeApexSpeed,
  apexSpeedKmh: describeApexSpeed,
  throttlePickupM: (amount, speedUnit) => `opened the throttle ${describeDelay(amount, speedUnit)}`,
  exitSpeedKmh: (amount, speedUnit) => `came out ${describeSpeed(amount, speedUnit)}`,
  straightSpeedKmh: (amount, speedUnit) => `ended the next straight ${describeSpeed(amount, speedUnit)}`,
  lineLengthM: (amount, speedUnit) => `took a line ${formatDistance(amount, speedUnit)} longer`,
};

/** The sum of the losses as they are shown, so that the total agrees with its parts. */
export function formatTotalLoss(findings: readonly Pick<Finding, 'lossMs'>[]): string {
  const tenths = findings.reduce((sum, { lossMs }) => sum + Math.round(lossMs / 100), 0);
  return `${(tenths / 10).toFixed(1)} s`;
}

export function describeDifferences(differences: Finding['differences'], speedUnit: SpeedUnit): string {
  if (differences.length === 0) return 'No single difference stands out from the GPS noise.';
  const phrases = Object.entries(PHRASE_BUILDERS).flatMap(([measure, buildPhrase]) =>
    differences
      .filter((difference) => difference.measure === measure)
      .map(({ amount }) => buildPhrase(amount, speedUnit)),
  );
  return `You ${joinPhrases(phrases)}.`;
}
