import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PassMeasures } from '../../core/analysis/cornerPasses';
import type { Corner } from '../../core/analysis/corners';
import {
  listCornerLosses,
  type ComparedLap,
  type CornerLoss,
  type LapComparison,
} from '../../core/analysis/lapComparison';
import { getDeltaColor } from '../../core/graphics/palette';
import { formatDelta } from '../../core/telemetry/formatting';
import {
  convertDistance,
  convertSpeed,
  DISTANCE_UNIT_LABELS,
  SPEED_UNIT_LABELS,
  type SpeedUnit,
} from '../../core/telemetry/units';
import { Icon } from '../components/Icon';
import { useUnits } from '../hooks/useUnits';
import { formatInteger } from './analysisText';
import { CellText, TableCell, TableHeader, TableNote, TableRow, type TableColumn } from './Table';

const TURN_COLUMN: TableColumn = { title: 'Turn', weight: 0.9 };
const LOSS_COLUMN: TableColumn = { title: 'Lost', subtitle: 's', weight: 1.2 };

interface MeasureColumn extends TableColumn {
  explanation?: string;
  /** In the displayed unit. NaN when the lap has no value. */
  getValue: (comparedLap: ComparedLap, cornerIndex: number) => number;
}

/** The columns for which either lap has a value. */
function listMeasureColumns({ layout, selected, reference }: LapComparison, speedUnit: SpeedUnit): MeasureColumn[] {
  const createGetter =
    (measure: keyof PassMeasures, convertValue: typeof convertSpeed): MeasureColumn['getValue'] =>
    ({ passes }, cornerIndex) =>
      convertValue(passes[cornerIndex].measures?.[measure] ?? NaN, speedUnit);
  const distanceUnit = DISTANCE_UNIT_LABELS[speedUnit];
  const columns: MeasureColumn[] = [
    {
      title: 'Brake',
      explanation: 'Brake is the distance before the apex.',
      subtitle: distanceUnit,
      weight: 1,
      getValue: createGetter('brakingPointM', convertDistance),
    },
    {
      title: 'Min',
      subtitle: SPEED_UNIT_LABELS[speedUnit],
      weight: 1,
      getValue: createGetter('minSpeedKmh', convertSpeed),
    },
    { title: 'Lean', subtitle: 'deg', weight: 1, getValue: ({ peakLeansDeg }, index) => peakLeansDeg[index] ?? NaN },
    {
      title: 'Throttle',
      explanation: 'Throttle is the distance after the apex, or before it with a minus sign.',
      subtitle: distanceUnit,
      weight: 1,
      getValue: createGetter('throttlePickupM', convertDistance),
    },
  ];
  return columns.filter(({ getValue }) =>
    [selected, reference].some(
      (comparedLap) => comparedLap && layout.corners.some((_, index) => !Number.isNaN(getValue(comparedLap, index))),
    ),
  );
}

function TurnCell({ corner: { number, direction } }: { corner: Corner }): ReactNode {
  return (
    <TableCell weight={TURN_COLUMN.weight}>
      <View role="group" aria-label={`Turn ${number}, ${direction}`} style={styles.turn}>
        <Icon name={direction === 'left' ? 'turn-left' : 'turn-right'} size={18} color="secondaryText" />
        <CellText>{number}</CellText>
      </View>
    </TableCell>
  );
}

function LossCell({ lossMs, isMeasured }: CornerLoss): ReactNode {
  return (
    <TableCell weight={LOSS_COLUMN.weight}>
      <CellText color={isMeasured ? getDeltaColor(lossMs) : 'secondaryText'}>
        {(isMeasured ? '' : '~') + formatDelta(lossMs)}
      </CellText>
    </TableCell>
  );
}

interface CornerTableProps {
  comparison: LapComparison;
  /** Null is the whole lap. */
  onOpenCorner: (corner: Corner | null) => void;
}

export function CornerTable({ comparison, onOpenCorner }: CornerTableProps): ReactNode {
  const { layout, selected, reference } = comparison;
  const measureColumns = listMeasureColumns(comparison, useUnits().speedUnit);
  const losses = reference && listCornerLosses(selected, reference);
  const hasManualLap = [selected, reference].some(
    (compared) => compared !== null && compared.lap.source !== 'automatic',
  );
  const explanations = [
    reference && 'A turn’s time includes the straight after it.',
    ...measureColumns.map(({ explanation }) => explanation),
    reference &&
      hasManualLap &&
      'These times are measured by GPS position, so an early or late LAP press is not in them.',
  ];
  return (
    <>
      <TableHeader columns={[TURN_COLUMN, ...(losses ? [LOSS_COLUMN] : []), ...measureColumns]} />
      <ScrollView>
        {layout.corners.map((corner, index) => (
          <TableRow key={corner.number} onPress={() => onOpenCorner(corner)}>
            <TurnCell corner={corner} />
            {losses && <LossCell {...losses[index]} />}
            {measureColumns.map(({ title, weight, getValue }) => (
              <TableCell key={title} weight={weight}>
                <CellText>{formatInteger(getValue(selected, index))}</CellText>
                {reference && <CellText color="reference">{formatInteger(getValue(reference, index))}</CellText>}
              </TableCell>
            ))}
          </TableRow>
        ))}
        {reference && (
          <TableRow onPress={() => onOpenCorner(null)}>
            <TableCell weight={TURN_COLUMN.weight}>
              <CellText>Lap</CellText>
            </TableCell>
            <LossCell lossMs={selected.durationMs - reference.durationMs} isMeasured />
            <TableCell weight={measureColumns.length} />
          </TableRow>
        )}
        <TableNote>{explanations.filter(Boolean).join(' ')} </TableNote>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  turn: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', width: 40 },
});
