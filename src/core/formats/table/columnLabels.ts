import type { Dimension } from '../../telemetry/channels';
import { DIMENSIONS, QUANTITIES, type Quantity, type Unit } from './quantities';

const MAX_LABEL_LENGTH = 200;

const SOURCE_BY_WORD = new Map([
  ...['gps', 'gnss'].map((word) => [word, 'gps'] as const),
  ...['obd', 'obdii', 'canbus', 'can', 'ecu'].map((word) => [word, 'vehicle'] as const),
  ['calc', 'calculated'] as const,
]);

const COLUMN_MAPPING_BY_NAME = new Map(
  Object.entries(QUANTITIES).flatMap(([quantity, { columnNames }]) =>
    columnNames.split(' ').map((name, rank) => [name, { quantity: quantity as Quantity, rank }] as const),
  ),
);

/** The units that a format implies for a label that states none. */
type ImpliedUnits = Partial<Record<Dimension, Unit>>;

export interface LabeledColumn {
  quantity: Quantity;
  cellIndex: number;
  /** Null for a speed or an altitude whose unit must follow from the data. */
  unit: Unit | null;
}

interface LabelParts {
  nameWords: string[];
  source: string | undefined;
  /** From each bracket that names no source. One empty name when there is none. */
  unitNames: string[];
}

/** Numbers are omitted: they are device and channel indexes. */
function splitWords(text: string): string[] {
  return text
    .replace(/\//g, 'p')
    .replace(/%/g, 'pct')
    .replace(/^°$/, 'deg')
    .split(/[^a-z0-9]+/)
    .filter((word) => /[a-z]/.test(word));
}

/** Covers "Engine Speed (RPM) *OBD", "GPS_Speed [km/h]", "speed (m/s) (100: gps)", "RPM|rpm|0|9000" and "velocity-calc". */
function splitLabel(label: string): LabelParts {
  const pieces = label
    .toLowerCase()
    .replace(/\|([^|]*)\|.*/, ' ($1)')
    .split(/[([（](.*?)[)\]）]/);
  const outerWords = splitWords(pieces.filter((_, index) => index % 2 === 0).join(' '));
  const bracketWords = pieces.filter((_, index) => index % 2 === 1).map(splitWords);
  const isSource = (word: string): boolean => SOURCE_BY_WORD.has(word);
  const unitNames = bracketWords
    .filter((words) => words.length > 0 && !words.some(isSource))
    .map((words) => words.join(''));
  return {
    nameWords: outerWords.filter((word) => !isSource(word)),
    source: SOURCE_BY_WORD.get([...outerWords, ...bracketWords.flat()].find(isSource) ?? ''),
    unitNames: unitNames.length > 0 ? unitNames : [''],
  };
}

function findColumnMapping(nameWords: string[], source?: string): { quantity: Quantity; rank: number } | undefined {
  const name = nameWords.join('');
  const mapping = COLUMN_MAPPING_BY_NAME.get(name);
  if (source === undefined) return mapping;
  // "Lean angle *calc" ranks after "Lean angle".
  return COLUMN_MAPPING_BY_NAME.get(`${source}:${name}`) ?? (mapping && { ...mapping, rank: mapping.rank + 0.5 });
}

function findUnit(quantity: Quantity, unitNames: readonly string[]): Unit | undefined {
  return DIMENSIONS[QUANTITIES[quantity].dimension].units.find(({ names }) =>
    unitNames.some((name) => names.includes(name)),
  );
}

function interpretLabel(
  label: string,
  impliedUnits: ImpliedUnits,
): { quantity: Quantity; unit: Unit | null; rank: number } | null {
  const { nameWords, source, unitNames } = splitLabel(label.slice(0, MAX_LABEL_LENGTH));
  const wholeNameMapping = findColumnMapping(nameWords, source);
  const mapping = wholeNameMapping ?? findColumnMapping(nameWords.slice(0, -1), source);
  if (mapping === undefined) return null;
  const { quantity } = mapping;
  // The last word can be the unit, as in "speed_mps" and "KPH".
  const suffixUnit = findUnit(quantity, nameWords.slice(-1));
  if (wholeNameMapping === undefined && suffixUnit === undefined) return null;
  const { dimension } = QUANTITIES[quantity];
  const impliedUnit = unitNames[0] === '' ? impliedUnits[dimension] : undefined;
  const unit = suffixUnit ?? findUnit(quantity, unitNames) ?? impliedUnit ?? DIMENSIONS[dimension].defaultUnit ?? null;
  return unit !== null || quantity === 'speedKmh' || quantity === 'altitudeM' ? { ...mapping, unit } : null;
}

/** Returns the best column of each quantity that `labels` name, in the order of QUANTITIES. */
export function findColumns(labels: readonly string[], impliedUnits: ImpliedUnits = {}): LabeledColumn[] {
  const bestColumns = new Map<string, LabeledColumn & { rank: number }>();
  labels.forEach((label, cellIndex) => {
    const column = interpretLabel(label, impliedUnits);
    if (column !== null && column.rank < (bestColumns.get(column.quantity)?.rank ?? Infinity)) {
      bestColumns.set(column.quantity, { ...column, cellIndex });
    }
  });
  return Object.keys(QUANTITIES).flatMap((quantity) => bestColumns.get(quantity) ?? []);
}
