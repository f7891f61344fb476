const MAX_MUTATION_COUNT = 5;
const MAX_REPEATED_LENGTH = 100_000;

const NUMBERS = [
  ...'0 -0 -1 0.5 60 61 99 360 9999 65536 86399 86400000 -86400000 4294967296 9007199254740993'.split(' '),
  ...'1e9 1e21 1e308 -1e308 1e999 5e-324 0x10 NaN Infinity 1,000 1.000,5'.split(' '),
  '',
  '9'.repeat(40),
  '9'.repeat(400),
  `0.${'0'.repeat(400)}1`,
];
const TOKENS = [
  ...'\0\t\n\r "#$&*,-./:;<>?[]\\\xff',
  ...['\r\n', '\n\n', '\xef\xbb\xbf', '\xe2\x80\xa8', '<!--', '<![CDATA[', '&#x110000;', '</font>', '__proto__'],
];

/** Picks one of `samples`, in which each character is a byte, and corrupts it at a few offsets. */
export function mutateSample(samples, { drawUniform }) {
  const drawIndex = (count) => Math.floor(drawUniform() * count);
  const drawItem = (items) => items[drawIndex(items.length)];
  /** Log-uniform, so that most lengths are small. */
  const drawLength = (maxLength) => Math.floor(maxLength ** drawUniform());

  function replaceRange(text, length, getReplacement) {
    const offset = drawIndex(text.length + 1);
    return text.slice(0, offset) + getReplacement(text.slice(offset, offset + length)) + text.slice(offset + length);
  }

  function replaceMatch(text, pattern, getReplacement) {
    const matches = text.match(pattern) ?? [];
    let remainingCount = drawIndex(matches.length);
    return text.replace(pattern, (match) => (remainingCount-- === 0 ? getReplacement(matches) : match));
  }

  const replaceNumber = (text) => replaceMatch(text, /\d+(\.\d+)?/g, () => drawItem(NUMBERS));
  const replaceDigit = (text) => replaceMatch(text, /\d/g, () => drawIndex(10));
  const repeatText = (text) => text.repeat(drawLength(MAX_REPEATED_LENGTH / (text.length + 1)));
  // Changed numbers are the most frequent, because they pass the syntax checks.
  const mutations = [
    ...Array(5).fill(replaceNumber),
    ...Array(3).fill(replaceDigit),
    (text) => replaceMatch(text, /\d+/g, () => drawItem(NUMBERS)),
    (text) => replaceMatch(text, /[^\r\n]+/g, drawItem),
    (text) => replaceRange(text, 1, () => String.fromCharCode(drawIndex(256))),
    (text) => replaceRange(text, drawIndex(2), () => drawItem(TOKENS)),
    (text) => replaceRange(text, drawLength(text.length), () => ''),
    (text) => replaceRange(text, drawLength(200), repeatText),
    (text) => replaceRange(text, Infinity, () => ''),
    (text) => replaceRange(text, 0, () => drawItem(samples)),
    (text) => text.split(drawItem(text)).join(drawItem(TOKENS)),
  ];
  let text = drawItem(samples);
  for (let count = drawIndex(MAX_MUTATION_COUNT); count >= 0; count--) text = drawItem(mutations)(text);
  return text;
}
