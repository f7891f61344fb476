import type { Sample } from '../../telemetry/sampler';
import { KMH_PER_MPS } from '../../telemetry/units';
import { isGpsPoor } from '../gates/lapClassifier';

export function selectGpsQuality({ values: { fix, speedKmh } }: Sample): 'noFix' | 'poor' | 'good' {
  if (fix === null) return 'noFix';
  return isGpsPoor(fix.accuracyM ?? NaN, (speedKmh ?? 0) / KMH_PER_MPS) ? 'poor' : 'good';
}
