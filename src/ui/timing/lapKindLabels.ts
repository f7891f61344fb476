import type { LapKind } from '../../core/telemetry/lap';

/** Why a lap cannot be the best, short enough for the Console. */
export const LAP_KIND_LABELS: Record<LapKind, string> = {
  timed: '',
  out: 'Out',
  in: 'In',
  pit: 'Pit',
  gpsGap: 'No GPS',
  partial: 'Short',
  excluded: 'Excluded',
  poorGps: 'Poor GPS',
};
