/** A hexadecimal color: `#RRGGBB` or `#RRGGBBAA`. */
export type Color = string;

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** A shape is filled unless it has a `strokeWidth`. */
interface Paint {
  color: Color;
  strokeWidth?: number;
}

/** Coordinates are pixels from the top left. */
export type DrawCommand =
  | ({ kind: 'rect'; cornerRadius?: number } & Rect & Paint)
  | ({ kind: 'circle'; x: number; y: number; radius: number } & Paint)
  /** Stroked with flat ends, clockwise from 3 o'clock. */
  | ({ kind: 'arc'; x: number; y: number; radius: number; startDeg: number; sweepDeg: number } & Required<Paint>)
  /** `points` alternates x and y. Stroked with round ends and joins, or filled as a polygon. */
  | ({ kind: 'polyline'; points: ArrayLike<number> } & Paint)
  /** One line in the bundled bold font, without kerning. `y` is the baseline. */
  | ({
      kind: 'text';
      text: string;
      x: number;
      y: number;
      fontSize: number;
      align: 'left' | 'center' | 'right';
    } & Paint);

/** Painted in order. */
export type DisplayList = readonly DrawCommand[];

export function getInsetRect({ width, height }: Size, margin: number): Rect {
  return { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
}

function scaleCommand(command: DrawCommand, scale: number): DrawCommand {
  const scaled = { ...command };
  if (scaled.strokeWidth !== undefined) scaled.strokeWidth *= scale;
  if (scaled.kind === 'polyline') {
    const points: number[] = [];
    for (let index = 0; index < scaled.points.length; index++) points.push(scaled.points[index] * scale);
    scaled.points = points;
    return scaled;
  }
  scaled.x *= scale;
  scaled.y *= scale;
  if (scaled.kind === 'rect') {
    scaled.width *= scale;
    scaled.height *= scale;
    if (scaled.cornerRadius !== undefined) scaled.cornerRadius *= scale;
  } else if (scaled.kind === 'text') {
    scaled.fontSize *= scale;
  } else {
    scaled.radius *= scale;
  }
  return scaled;
}

/** Scales about the origin. */
export function scaleDisplayList(displayList: DisplayList, scale: number): DisplayList {
  return scale === 1 ? displayList : displayList.map((command) => scaleCommand(command, scale));
}

function areValuesEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (typeof first !== 'object' || typeof second !== 'object' || first === null || second === null) return false;
  const firstValues: unknown[] = Object.values(first);
  const secondValues: unknown[] = Object.values(second);
  return (
    firstValues.length === secondValues.length &&
    firstValues.every((value, index) => areValuesEqual(value, secondValues[index]))
  );
}

/** Compares two results of one function, whose commands list their properties in the same order. */
export function areDisplayListsEqual(first: DisplayList, second: DisplayList): boolean {
  return areValuesEqual(first, second);
}
