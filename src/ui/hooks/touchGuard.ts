/** A glove's second contact follows its first within this time, and within this distance. */
export const DOUBLE_TAP_INTERVAL_MS = 700;
const DOUBLE_TAP_RADIUS_PX = 48;
/** A touch this soon after a control changed was aimed at the previous one. */
export const REACTION_TIME_MS = 400;
const MAX_TAP_DURATION_MS = 1000;
const MAX_TAP_TRAVEL_PX = 30;

/** In window coordinates. */
export interface TouchPoint {
  x: number;
  y: number;
  timeMs: number;
}

export interface ControlTouch extends TouchPoint {
  /** Identifies the control. */
  control: object;
  /** What a press of the control did at that time. */
  meaning: string;
  /** Whether the promise of the control's previous press was unsettled at that time. */
  isPending?: boolean;
}

const measureDistancePx = (from: TouchPoint, to: TouchPoint): number => Math.hypot(to.x - from.x, to.y - from.y);

export function isHoldOrSwipe(start: TouchPoint, end: TouchPoint): boolean {
  return end.timeMs - start.timeMs > MAX_TAP_DURATION_MS || measureDistancePx(start, end) > MAX_TAP_TRAVEL_PX;
}

/**
 * True when `start` is the second half of a double tap that ended at `previous`, and would have another effect:
 * its control has changed its meaning or would repeat a pending action, or another control has appeared or moved there.
 */
export function isMisdirectedDoubleTap(previous: ControlTouch | null, start: ControlTouch): boolean {
  if (previous === null || !(start.timeMs - previous.timeMs < DOUBLE_TAP_INTERVAL_MS)) return false;
  if (start.control === previous.control) return start.meaning !== previous.meaning || start.isPending === true;
  return measureDistancePx(previous, start) <= DOUBLE_TAP_RADIUS_PX;
}
