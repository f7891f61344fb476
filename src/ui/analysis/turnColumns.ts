import { formatDecimal } from '../../core/analysis/analysisText';
import type { measureSensors } from '../../core/analysis/lapComparison';
import type { TurnPass } from '../../core/analysis/turnPasses';
import {
  convertDistance,
  convertSpeed,
  DISTANCE_UNIT_LABELS,
  SPEED_UNIT_LABELS,
  type SpeedUnit,
} from '../../core/telemetry/units';
import type { TableColumn } from './Table';

export const PHASE_LABELS = { braking: 'Braking', apex: 'Apex', exit: 'Exit' };
export type Phase = keyof typeof PHASE_LABELS;

type PassValues = TurnPass & ReturnType<typeof measureSensors>;
type Unit = [label: string, factor: number, decimalCount: number];

interface TurnColumn extends TableColumn {
  explanation?: string;
  formatValue: (values: PassValues) => string;
}

function buildColumn(
  title: string,
  [subtitle, factor, decimalCount]: Unit,
  getValue: (values: PassValues) => number | null | undefined,
  explanation?: string,
): TurnColumn {
  return {
    title,
    subtitle,
    explanation,
    weight: 1,
    formatValue: (values) => formatDecimal(factor * (getValue(values) ?? NaN), decimalCount),
  };
}

export function listTurnColumns(phase: Phase, speedUnit: SpeedUnit): TurnColumn[] {
  const distance: Unit = [DISTANCE_UNIT_LABELS[speedUnit], convertDistance(1, speedUnit), 0];
  const speed: Unit = [SPEED_UNIT_LABELS[speedUnit], convertSpeed(1, speedUnit), 0];
  const angle: Unit = ['deg', 1, 0];
  const duration: Unit = ['s', 0.001, 1];
  switch (phase) {
    case 'braking':
      return [
        buildColumn(
          'Brake',
          distance,
          ({ measures }) => measures?.braking && -measures.braking.onset.distanceM,
          'Brake is the distance before the apex.',
        ),
        buildColumn(
          'Peak',
          ['g', 1, 2],
          ({ measures }) => measures?.braking?.peakG,
          'Peak is the hardest second of braking.',
        ),
        buildColumn(
          'Release',
          angle,
          ({ lean }) => lean?.atBrakeReleaseDeg,
          'Release is the lean at which the braking ended.',
        ),
      ];
    case 'apex':
      return [
        buildColumn('Min', speed, ({ measures }) => measures?.minSpeedKmh),
        buildColumn('Lean', angle, ({ lean }) => lean?.peakDeg),
        buildColumn('Tip-in', duration, ({ lean }) => lean?.riseMs, 'Tip-in is the time to full lean.'),
        buildColumn('Gear', ['', 1, 0], ({ gear }) => gear),
      ];
    case 'exit':
      return [
        buildColumn(
          'Coast',
          duration,
          ({ measures }) => measures?.coastingMs,
          'Coast is the time between the braking and the drive.',
        ),
        buildColumn(
          'Drive',
          distance,
          ({ measures }) => measures?.driveStart?.distanceM,
          'Drive is where the speed starts to rise: after the apex, or before it with a minus sign.',
        ),
        buildColumn('Throttle', distance, ({ measures }) => measures?.throttlePickupM, 'Throttle is where it opens.'),
        buildColumn('Exit', speed, ({ measures }) => measures?.exitSpeedKmh),
      ];
  }
}
