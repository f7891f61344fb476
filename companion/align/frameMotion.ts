import type { Size } from '../../src/core/graphics/displayList';

const LEVEL_COUNT = 3;
const MAX_ITERATION_COUNT = 8;
const CONVERGED_STEP_PX = 0.02;
/** In luma per pixel. A smaller gradient is mostly compression noise. */
const MIN_GRADIENT = 1.5;
/** The scale of the Cauchy weight is a displacement plus luma noise. Near objects move by more, and lose their weight. */
const INLIER_DISPLACEMENT_PX = 0.3;
const LUMA_NOISE = 1.5;
/** The upper middle shows distant objects, whose motion is the camera's rotation. Fractions of the frame. */
const WEIGHT_WINDOW = { centerY: 0.35, sigmaX: 0.22, sigmaY: 0.3 };
const MIN_WINDOW_WEIGHT = 0.1;

/** Each block has its own expansion from the center, which absorbs the parallax of forward motion at any depth. */
const BLOCK_SIDE_PX = 8;
/** The scale of a Cauchy prior, which holds an unobservable expansion at 0. */
const TYPICAL_EXPANSION = 0.02;

/** A rigid transform about the frame's center, in pixels. Rotation is clockwise. */
export type FrameMotion = [xPx: number, yPx: number, rotationRad: number];

interface Block {
  /** Six numbers for each textured pixel: x and y from the center, luma, both gradients, and the weight. */
  pixels: number[];
  expansion: number;
}

interface Level extends Size {
  values: Float32Array;
}

/** From the full size down, halved at each level. */
export type Pyramid = Level[];

function halveLevel({ values, width, height }: Level): Level {
  const half = { width: width >> 1, height: height >> 1, values: new Float32Array((width >> 1) * (height >> 1)) };
  for (let y = 0, index = 0; y < half.height; y++) {
    for (let x = 0, source = 2 * y * width; x < half.width; x++, source += 2) {
      half.values[index++] =
        (values[source] + values[source + 1] + values[source + width] + values[source + width + 1]) / 4;
    }
  }
  return half;
}

export function buildPyramid(values: Uint8Array | Float32Array, size: Size): Pyramid {
  const levels = [{ width: size.width, height: size.height, values: new Float32Array(values) } as Level];
  while (levels.length < LEVEL_COUNT) levels.push(halveLevel(levels[levels.length - 1]));
  return levels;
}

/**
 * Each pixel's weight in the fit. An edge that keeps its sign through `frames` is fixed to the camera, like a fairing
 * or a burned-in gauge, and gets 0.
 */
export function computePixelWeights(frames: readonly Uint8Array[], size: Size): Pyramid {
  const { width, height } = size;
  const { centerY, sigmaX, sigmaY } = WEIGHT_WINDOW;
  const weights = Float32Array.from({ length: width * height }, (_, index) => {
    const [x, y] = [(index % width) / width - 0.5, Math.floor(index / width) / height - centerY];
    return Math.exp(-0.5 * ((x / sigmaX) ** 2 + (y / sigmaY) ** 2));
  });
  function measurePersistence(index: number, stride: number): number {
    let [sum, squaredSum] = [0, 4 * frames.length];
    for (const luma of frames) {
      const difference = luma[index + stride] - luma[index - stride];
      sum += difference;
      squaredSum += difference ** 2;
    }
    return Math.abs(sum) / Math.sqrt(squaredSum * frames.length);
  }
  for (let index = width + 1; index < width * (height - 1) - 1; index++) {
    // A level skyline is a persistent horizontal edge too, so those have the higher threshold.
    if (measurePersistence(index, 1) < 0.45 && measurePersistence(index, width) < 0.97) continue;
    for (const center of [index - width, index, index + width]) weights.fill(0, center - 1, center + 2);
  }
  return buildPyramid(weights, size);
}

/** Gauss-Jordan elimination, in place, of a positive definite system whose rows end with the right-hand side. */
export function solveNormalEquations(rows: number[][]): number[] {
  rows.forEach((pivotRow, pivot) => {
    for (const row of rows) {
      const factor = row === pivotRow ? 0 : row[pivot] / pivotRow[pivot];
      for (let column = pivot; column < row.length; column++) row[column] -= factor * pivotRow[column];
    }
  });
  return rows.map((row, index) => row[rows.length] / row[index]);
}

/** By row and column, without the blocks that have no texture. Each starts with the expansion of its coarser block. */
function buildBlocks(
  { values, width, height }: Level,
  weights: Float32Array,
  stride: number,
  coarserBlocks: Block[][],
): Block[][] {
  const blocks: Block[][] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1 + (y % stride); x < width - 1; x += stride) {
      const index = y * width + x;
      if (weights[index] < MIN_WINDOW_WEIGHT) continue;
      const gradientX = (values[index + 1] - values[index - 1]) / 2;
      const gradientY = (values[index + width] - values[index - width]) / 2;
      if (gradientX * gradientX + gradientY * gradientY < MIN_GRADIENT ** 2) continue;
      const row = Math.floor(y / BLOCK_SIDE_PX);
      const column = Math.floor(x / BLOCK_SIDE_PX);
      const { pixels } = ((blocks[row] ??= [])[column] ??= {
        pixels: [],
        expansion: coarserBlocks[row >> 1]?.[column >> 1]?.expansion ?? 0,
      });
      pixels.push(x - (width - 1) / 2, y - (height - 1) / 2, values[index], gradientX, gradientY, weights[index]);
    }
  }
  return blocks;
}

/** The upper triangle of the block's reweighted Lucas-Kanade equations in `motion` and its expansion, in rows of 5. */
function accumulateBlock({ pixels, expansion }: Block, next: Level, motion: FrameMotion): number[] {
  const { values, width, height } = next;
  const [shiftX, shiftY, rotation] = motion;
  const sums = Array<number>(20).fill(0);
  const terms = Array<number>(5).fill(0);
  let varianceSum = 0;
  let squaredResidualSum = 0;
  for (let offset = 0; offset < pixels.length; offset += 6) {
    const x = pixels[offset];
    const y = pixels[offset + 1];
    const nextX = x + shiftX + expansion * x - rotation * y + (width - 1) / 2;
    const nextY = y + shiftY + expansion * y + rotation * x + (height - 1) / 2;
    if (!(nextX >= 0 && nextY >= 0 && nextX < width - 1 && nextY < height - 1)) continue;
    const index = (nextY | 0) * width + (nextX | 0);
    const fractionX = nextX - (nextX | 0);
    const upper = values[index] + fractionX * (values[index + 1] - values[index]);
    const lower = values[index + width] + fractionX * (values[index + width + 1] - values[index + width]);
    const residual = (terms[4] = pixels[offset + 2] - upper - (nextY - (nextY | 0)) * (lower - upper));
    const gradientX = (terms[0] = pixels[offset + 3]);
    const gradientY = (terms[1] = pixels[offset + 4]);
    terms[2] = x * gradientY - y * gradientX;
    terms[3] = x * gradientX + y * gradientY;
    const variance = LUMA_NOISE ** 2 + INLIER_DISPLACEMENT_PX ** 2 * (gradientX * gradientX + gradientY * gradientY);
    varianceSum += variance;
    squaredResidualSum += residual * residual;
    const weight = pixels[offset + 5] / (variance + residual * residual);
    for (let row = 0; row < 4; row++) {
      const factor = weight * terms[row];
      for (let column = row; column < 5; column++) sums[5 * row + column] += factor * terms[column];
    }
  }
  // A block without a match, such as near asphalt at speed, would only hold the estimate at its initial value.
  const reliability = 1 / (1 + (squaredResidualSum / (varianceSum || 1)) ** 2);
  for (let index = 0; index < sums.length; index++) sums[index] *= reliability;
  const priorWeight = (2 * reliability) / (TYPICAL_EXPANSION ** 2 + expansion ** 2);
  sums[18] += priorWeight;
  sums[19] -= priorWeight * expansion;
  return sums;
}

/** One Gauss-Newton step of `motion`. The blocks' expansions are eliminated from it, and then updated in place. */
function computeMotionStep(blocks: readonly Block[], next: Level, motion: FrameMotion): number[] {
  // The diagonal keeps the system solvable in a frame without texture.
  const rows = [0, 1, 2].map((row) => [0, 1, 2, 3].map((column) => (row === column ? 1e-3 : 0)));
  const blockSums = blocks.map((block) => accumulateBlock(block, next, motion));
  for (const sums of blockSums) {
    for (let row = 0; row < 3; row++) {
      const factor = sums[5 * row + 3] / sums[18];
      for (let column = 0; column < 3; column++) {
        rows[row][column] += sums[5 * Math.min(row, column) + Math.max(row, column)] - factor * sums[5 * column + 3];
      }
      rows[row][3] += sums[5 * row + 4] - factor * sums[19];
    }
  }
  const step = solveNormalEquations(rows);
  blockSums.forEach((sums, index) => {
    blocks[index].expansion += (sums[19] - sums[3] * step[0] - sums[8] * step[1] - sums[13] * step[2]) / sums[18];
  });
  return step;
}

/** The motion of the picture from `previous` to `next`, refined from `initialMotion`, coarse to fine. */
export function estimateFrameMotion(
  previous: Pyramid,
  next: Pyramid,
  weights: Pyramid,
  initialMotion: FrameMotion,
): FrameMotion {
  const scaleShift = ([x, y, ...rest]: FrameMotion, factor: number): FrameMotion => [x * factor, y * factor, ...rest];
  let motion = scaleShift(initialMotion, 2 ** -LEVEL_COUNT);
  let blocks: Block[][] = [];
  for (let level = LEVEL_COUNT - 1; level >= 0; level--) {
    motion = scaleShift(motion, 2);
    blocks = buildBlocks(previous[level], weights[level].values, level === 0 ? 2 : 1, blocks);
    const texturedBlocks = blocks.flat();
    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
      const step = computeMotionStep(texturedBlocks, next[level], motion);
      motion = motion.map((value, index) => value + step[index]) as FrameMotion;
      if (Math.hypot(step[0], step[1], (step[2] * next[level].width) / 4) < CONVERGED_STEP_PX) break;
    }
  }
  return motion;
}
