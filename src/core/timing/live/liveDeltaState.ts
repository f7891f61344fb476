export type DeltaReference = 'session' | 'allTime';

export interface LiveDeltaState {
  /** The running lap against the reference lap at the same position; negative is faster. Null while unknown. */
  deltaMs: number | null;
  /** The reference lap's time plus `deltaMs`. */
  predictedLapMs: number | null;
  /** The lap that is in use, which is the other one while the rider's choice does not exist yet. */
  reference: DeltaReference | null;
}

export const NO_DELTA: LiveDeltaState = { deltaMs: null, predictedLapMs: null, reference: null };
