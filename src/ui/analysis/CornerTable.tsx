import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PassMeasures } from '../../core/analysis/cornerPasses';
import type { Corner } from '../../core/analysis/corners';
import { listCornerLosses, type CornerLoss, type LapComparison } from '../../core/analysis/lapComparison';
import { convertSpeed, SPEED_UNIT_LABELS, type SpeedUnit } from '../../core/telemetry/units';
import { formatDelta } from '../../core/timing/lapText';
import { Icon } from '../components/Icon';
import { useUnits } from '../hooks/useUnits';
import { convertDistance, DISTANCE_UNIT_LABELS, formatInteger, getLossColor } from './analysisText';
import { CellText, TableCell, TableHeader, TableNote, TableRow, type TableColumn } from './Table';

const TURN_COLUMN: TableColumn = { title: 'Turn', weight: 0.9 };
const LOSS_COLUMN: TableColumn = { title: 'Lost', subtitle: 's', weight: 1.2 };

interface MeasureColumn extends TableColumn {
  measure: keyof PassMeasures;
  /** Converts the measure to the displayed unit. */
  factor: number;
}

/** The columns for which either lap has a value. */
function listMeasureColumns({ selected, reference }: LapComparison, speedUnit: SpeedUnit): MeasureColumn[] {
  const distance = { subtitle: DISTANCE_UNIT_LABELS[speedUnit], factor: convertDistance(1, speedUnit), weight: 1 };
  const speed = { subtitle: SPEED_UNIT_LABELS[speedUnit], factor: convertSpeed(1, speedUnit), weight: 1 };
  const columns: MeasureColumn[] = [
    { measure: 'brakingPointM', title: 'Brake', ...distance },
    { measure: 'minSpeedKmh', title: 'Min', ...speed },
    { measure: 'peakLeanDeg', title: 'Lean', subtitle: 'deg', factor: 1, weight: 1 },
    { measure: 'throttlePickupM', title: 'Throttle', ...distance },
  ];
  const passes = [...selected.passes, ...(reference?.passes ?? [])];
  return columns.filter(({ measure }) =>
    passes.some(({ measures }) => measures !== null && measures[measure] !== null),
  );
}

function LossCell({ lossMs, isMeasured }: CornerLoss): ReactNode {
  return (
    <TableCell weight={LOSS_COLUMN.weight}>
      <CellText color={isMeasured ? getLossColor(lossMs) : 'secondaryText'}>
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
  const hasThrottle = measureColumns.some(({ measure }) => measure === 'throttlePickupM');
  const hasManualLap = [selected, reference].some(
    (compared) => compared !== null && compared.lap.source !== 'automatic',
  );
  return (
    <>
      <TableHeader columns={[TURN_COLUMN, ...(losses ? [LOSS_COLUMN] : []), ...measureColumns]} />
      <ScrollView>
        {layout.corners.map((corner, index) => (
          <TableRow key={corner.number} onPress={() => onOpenCorner(corner)}>
            <TableCell weight={TURN_COLUMN.weight}>
              <View role="group" aria-label={`Turn ${corner.number}, ${corner.direction}`} style={styles.turn}>
                <Icon name={corner.direction === 'left' ? 'turn-left' : 'turn-right'} size={18} color="secondaryText" />
                <CellText>{corner.number}</CellText>
              </View>
            </TableCell>
            {losses && <LossCell {...losses[index]} />}
            {measureColumns.map(({ measure, factor, weight }) => (
              <TableCell key={measure} weight={weight}>
                <CellText>{formatInteger(factor * (selected.passes[index].measures?.[measure] ?? NaN))}</CellText>
                {reference && (
                  <CellText color="reference">
                    {formatInteger(factor * (reference.passes[index].measures?.[measure] ?? NaN))}
                  </CellText>
                )}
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
        <TableNote>
          A turn’s time includes the straight after it. Brake is the distance before the apex.
          {hasThrottle && ' Throttle is the distance after the apex, or before it with a minus sign.'}
          {hasManualLap && ' These times are measured by GPS position, so an early or late LAP press is not in them.'}
        </TableNote>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  turn: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', width: 40 },
});
