// Writes the app's icons and splash image. Run with `npx tsx scripts/drawIcons.ts`.
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import fs from 'node:fs';

import { PALETTE } from '../src/core/graphics/palette';
import { RAD_PER_DEG } from '../src/core/telemetry/units';

interface IconImage {
  filePath: string;
  sizePx: number;
  /** The dial's diameter as a fraction of `sizePx`. */
  dialRatio: number;
  backgroundColor?: string;
  redlineColor?: string;
}

const IMAGES: IconImage[] = [
  { filePath: 'assets/icon.png', sizePx: 1024, dialRatio: 0.8, backgroundColor: PALETTE.background },
  // Android's masks keep a circle of 66/108 of the layer.
  { filePath: 'assets/adaptive-icon.png', sizePx: 1024, dialRatio: 0.53 },
  { filePath: 'assets/splash.png', sizePx: 1024, dialRatio: 0.9 },
  {
    filePath: 'modules/ride-sensors/android/src/main/res/drawable-xxxhdpi/recording_notification.png',
    sizePx: 96,
    dialRatio: 0.92,
    redlineColor: PALETTE.text,
  },
];

// Lengths are in dial radii, and angles are clockwise from the x axis.
const DIAL = { startDeg: 145, sweepDeg: 250, gapDeg: 4.5, segmentCount: 9, redlineSegmentCount: 3 };
const DIAL_THICKNESS = { start: 0.09, end: 0.27 };
/** The dial is open at the bottom, so its center lies below the center of the image. */
const CENTER_OFFSET_Y = 0.12;
const LETTER_SLANT_DEG = 13;

function computeInnerRadius(angleDeg: number): number {
  const sweepRatio = (angleDeg - DIAL.startDeg) / DIAL.sweepDeg;
  return 1 - DIAL_THICKNESS.start - (DIAL_THICKNESS.end - DIAL_THICKNESS.start) * sweepRatio;
}

/** A tachometer band that widens towards its redline. */
function drawDial(context: SKRSContext2D, redlineColor: string): void {
  const pitchDeg = (DIAL.sweepDeg + DIAL.gapDeg) / DIAL.segmentCount;
  const stepCount = 24;
  for (let index = 0; index < DIAL.segmentCount; index++) {
    const startDeg = DIAL.startDeg + index * pitchDeg;
    const endDeg = startDeg + pitchDeg - DIAL.gapDeg;
    context.beginPath();
    context.arc(0, 0, 1, startDeg * RAD_PER_DEG, endDeg * RAD_PER_DEG);
    for (let step = 0; step <= stepCount; step++) {
      const angleDeg = endDeg + ((startDeg - endDeg) * step) / stepCount;
      const radius = computeInnerRadius(angleDeg);
      context.lineTo(radius * Math.cos(angleDeg * RAD_PER_DEG), radius * Math.sin(angleDeg * RAD_PER_DEG));
    }
    context.fillStyle = index < DIAL.segmentCount - DIAL.redlineSegmentCount ? PALETTE.text : redlineColor;
    context.fill();
  }
}

/** An italic "T" whose stem leaves the dial through its opening. */
function drawLetter(context: SKRSContext2D): void {
  context.transform(1, 0, -Math.tan(LETTER_SLANT_DEG * RAD_PER_DEG), 1, -0.075, 0);
  context.fillStyle = PALETTE.text;
  context.beginPath();
  context.rect(-0.43, -0.38, 0.86, 0.25);
  context.rect(-0.15, -0.38, 0.3, 1.08);
  context.fill();
}

function renderImage({ sizePx, dialRatio, backgroundColor, redlineColor = PALETTE.recording }: IconImage): Buffer {
  const canvas = createCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d');
  if (backgroundColor !== undefined) {
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, sizePx, sizePx);
  }
  const radiusPx = (sizePx * dialRatio) / 2;
  context.translate(sizePx / 2, sizePx / 2 + CENTER_OFFSET_Y * radiusPx);
  context.scale(radiusPx, radiusPx);
  drawDial(context, redlineColor);
  drawLetter(context);
  return canvas.toBuffer('image/png');
}

for (const image of IMAGES) fs.writeFileSync(image.filePath, renderImage(image));
