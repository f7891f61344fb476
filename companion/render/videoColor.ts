import type { ColorTags, VideoProperties } from '../video/probe';

type Triple = [number, number, number];

/** The color encoding of the output, which is that of the footage in 4:2:0. */
export interface OutputColor {
  bitDepth: 8 | 10;
  tags: ColorTags;
  /** As tagged, or as players assume it. */
  matrix: keyof typeof LUMA_COEFFICIENTS;
  /** From sRGB components of 0 to 1 to the code values of Y, Cb and Cr. */
  convertColor: (srgb: Triple) => Triple;
}

/** The luma coefficients of red and blue. */
const LUMA_COEFFICIENTS = { bt601: [0.299, 0.114], bt709: [0.2126, 0.0722], bt2020: [0.2627, 0.0593] } as const;
/** Players assume BT.709 for untagged footage from this size. */
const MIN_HD_SHORT_SIDE_PX = 720;
const DISPLAY_GAMMA = 2.4;
/** ITU-R BT.2087, in linear light. */
const BT709_TO_BT2020: Triple[] = [
  [0.6274, 0.3293, 0.0433],
  [0.0691, 0.9195, 0.0114],
  [0.0164, 0.088, 0.8956],
];

/** ITU-R BT.2100, with the white of graphics at 203 cd/m². At full signal it would be 10,000. */
function encodePq(linear: number): number {
  const power = ((linear * 203) / 10_000) ** 0.1593017578125;
  return ((0.8359375 + 18.8515625 * power) / (1 + 18.6875 * power)) ** 78.84375;
}

/** ITU-R BT.2100, with the white of graphics at 75 % of the signal. */
function encodeHlg(linear: number): number {
  const scene = linear * 0.265;
  return scene <= 1 / 12 ? Math.sqrt(3 * scene) : 0.17883277 * Math.log(12 * scene - 0.28466892) + 0.55991073;
}

function convertToBt2020(srgb: Triple, transfer: string | undefined): Triple {
  const [red, green, blue] = srgb.map((component) => component ** DISPLAY_GAMMA);
  return BT709_TO_BT2020.map((row) => {
    const linear = row[0] * red + row[1] * green + row[2] * blue;
    if (transfer === 'smpte2084') return encodePq(linear);
    return transfer === 'arib-std-b67' ? encodeHlg(linear) : linear ** (1 / DISPLAY_GAMMA);
  }) as Triple;
}

function selectMatrix({ matrix }: ColorTags, shortSidePx: number): keyof typeof LUMA_COEFFICIENTS {
  if (matrix === undefined) return shortSidePx >= MIN_HD_SHORT_SIDE_PX ? 'bt709' : 'bt601';
  return matrix === 'bt709' ? 'bt709' : matrix.startsWith('bt2020') ? 'bt2020' : 'bt601';
}

export function selectOutputColor({ color, pixelFormat, size }: VideoProperties): OutputColor {
  // ffmpeg converts RGB footage with these.
  const tags = /rgb|bgr|gbr/.test(pixelFormat) ? { ...color, matrix: 'smpte170m', range: 'tv' } : color;
  const bitDepth = /1[0246][lb]e$/.test(pixelFormat) ? 10 : 8;
  const unit = 2 ** (bitDepth - 8);
  const maxCode = 2 ** bitDepth - 1;
  const [black, lumaRange, chromaRange] =
    tags.range === 'pc' ? [0, maxCode, maxCode - 1] : [16 * unit, 219 * unit, 224 * unit];
  const matrix = selectMatrix(tags, Math.min(size.width, size.height));
  const [redWeight, blueWeight] = LUMA_COEFFICIENTS[matrix];

  function convertColor(srgb: Triple): Triple {
    const [red, green, blue] = tags.primaries === 'bt2020' ? convertToBt2020(srgb, tags.transfer) : srgb;
    const luma = redWeight * red + (1 - redWeight - blueWeight) * green + blueWeight * blue;
    return [
      black + lumaRange * luma,
      128 * unit + (chromaRange * (blue - luma)) / (2 - 2 * blueWeight),
      128 * unit + (chromaRange * (red - luma)) / (2 - 2 * redWeight),
    ];
  }

  return { bitDepth, tags, matrix, convertColor };
}
