import type { Subscribe } from '../../runtime/subscription';
import type { GeoPoint } from '../../telemetry/geodesy';
import type { GatePlacement, Lap } from '../../telemetry/lap';
import { getPlacementAtDistance, type LapPath } from '../paths/lapPath';
import { locatePlacement, MAX_LINE_OFFSET_M } from '../paths/pathMatcher';

const CHECKPOINT_COUNT = 32;
const MAX_MISSED_CHECKPOINT_COUNT = 1;
const MAX_LENGTH_ERROR_FRACTION = 0.05;

/** What tells a circuit from its reverse direction and from another layout at the same venue. */
interface CircuitShape {
  lengthM: number;
  /** Equally spaced around the lap. */
  checkpoints: GatePlacement[];
}

export interface Circuit extends CircuitShape {
  id: string;
  name: string;
  /** Has no width, so that each session centers it on that day's GPS positions. */
  gate: GatePlacement;
}

export interface PersonalBest extends Lap {
  sessionId: string;
}

/** Every method throws on a database error. */
export interface CircuitRepository {
  /** Gives the circuit a numbered name. */
  insertCircuit: (gate: GatePlacement, shape: CircuitShape) => Circuit;
  renameCircuit: (circuitId: string, name: string) => void;
  /** Stores the gate, and queues each of the circuit's sessions for retiming, in one transaction. */
  updateGate: (circuitId: string, gate: GatePlacement) => void;
  /** The ids of the sessions that still have the laps of an earlier gate, newest first. */
  listRetimingQueue: () => string[];
  removeFromRetimingQueue: (sessionId: string) => void;
  findCircuit: (circuitId: string) => Circuit | null;
  /** The circuits whose gate is within `rangeM` of `point` on both axes, oldest first. */
  listNearbyCircuits: (point: GeoPoint, rangeM: number) => Circuit[];
  /**
   * The shortest `timed` gate-to-gate lap that this phone recorded with the vehicle. Imported and manual laps do not
   * count. A session that was rebuilt from its file has no vehicle, and counts for each.
   */
  findPersonalBest: (circuitId: string, vehicleId: string | null) => PersonalBest | null;
  /** Fires after each change to a circuit. */
  onChange: Subscribe<void>;
}

export function buildCircuitShape(path: LapPath): CircuitShape {
  return {
    lengthM: path.lengthM,
    checkpoints: Array.from({ length: CHECKPOINT_COUNT }, (_, index) =>
      getPlacementAtDistance(path, (index * path.lengthM) / CHECKPOINT_COUNT),
    ),
  };
}

/** True when `path`, wherever it starts, is a lap of the circuit in its direction. */
export function isLapOfCircuit(path: LapPath, { lengthM, checkpoints }: CircuitShape): boolean {
  if (Math.abs(path.lengthM / lengthM - 1) > MAX_LENGTH_ERROR_FRACTION) return false;
  const missedCheckpoints = checkpoints.filter(
    (checkpoint) => locatePlacement(path, checkpoint).offsetM > MAX_LINE_OFFSET_M,
  );
  return missedCheckpoints.length <= MAX_MISSED_CHECKPOINT_COUNT;
}
