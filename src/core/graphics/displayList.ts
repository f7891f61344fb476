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
