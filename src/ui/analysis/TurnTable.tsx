import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { buildGLeanPlot } from '../../core/analysis/comparisonChart';
import type { AnalyzedLap } from '../../core/analysis/findings';
import { listDurationsMs } from '../../core/analysis/habits';
import { listTurnLosses, measureSensors, type LapComparison, type TurnLoss } from '../../core/analysis/lapComparison';
import { computeSpreadMs } from '../../core/analysis/lapTable';
import type { Turn } from '../../core/analysis/trackGrid';
import type { Size } from '../../core/graphics/displayList';
import { getDeltaColor } from '../../core/graphics/palette';
import { buildScatterPlot, type ScatterPlot } from '../../core/graphics/scatterPlot';
import { ABSENT_TEXT, formatDelta } from '../../core/telemetry/formatting';
import { DisplayListView } from '../components/DisplayListView';
import { Icon } from '../components/Icon';
import { SegmentedControl } from '../components/SegmentedControl';
import { useUnits } from '../hooks/useUnits';
import { CellText, TableCell, TableHeader, TableNote, TableRow, type TableColumn } from './Table';
import { listTurnColumns, PHASE_LABELS, type Phase } from './turnColumns';

const TURN_COLUMN: TableColumn = { title: 'Turn', weight: 0.9 };
const TIME_COLUMN: TableColumn = { title: 'Lost', subtitle: '± laps', weight: 1.2 };

function TurnCell({ turn: { number, direction } }: { turn: Turn }): ReactNode {
  return (
    <TableCell weight={TURN_COLUMN.weight}>
      <View role="group" aria-label={`Turn ${number}, ${direction}`} style={styles.turn}>
        <Icon name={direction === 'left' ? 'turn-left' : 'turn-right'} size={18} color="secondaryText" />
        <CellText>{number}</CellText>
      </View>
    </TableCell>
  );
}

function TimeCell({ loss, spreadMs }: { loss: TurnLoss | undefined; spreadMs: number | null }): ReactNode {
  return (
    <TableCell weight={TIME_COLUMN.weight}>
      <CellText color={loss?.isMeasured ? getDeltaColor(loss.lossMs) : 'secondaryText'}>
        {loss ? (loss.isMeasured ? '' : '~') + formatDelta(loss.lossMs) : ABSENT_TEXT}
      </CellText>
      {spreadMs !== null && <CellText color="secondaryText">±{(spreadMs / 1000).toFixed(2)}</CellText>}
    </TableCell>
  );
}

interface TurnTableProps {
  comparison: LapComparison;
  /** The laps that a turn's consistency is measured on. */
  paceLaps: readonly AnalyzedLap[];
  /** Null is the whole lap. */
  onOpenTurn: (turn: Turn | null) => void;
}

function PhaseTable({ comparison, paceLaps, onOpenTurn, phase }: TurnTableProps & { phase: Phase }): ReactNode {
  const { grid, selected, reference } = comparison;
  const valuesByTurn = useMemo(
    () =>
      grid.turns.map((turn) =>
        [selected, reference].flatMap((lap) =>
          lap ? { ...lap.passes[turn.order], ...measureSensors(lap, turn) } : [],
        ),
      ),
    [grid, selected, reference],
  );
  const columns = listTurnColumns(phase, useUnits().speedUnit).filter(({ formatValue }) =>
    valuesByTurn.flat().some((values) => formatValue(values) !== ABSENT_TEXT),
  );
  const losses = reference && listTurnLosses(selected, reference);
  const explanations = [
    'A turn’s time includes the straight after it, and ± is how much it varies between your laps.',
    ...columns.map(({ explanation }) => explanation),
    [selected, reference].some((compared) => compared?.lap.source === 'manual') &&
      'These times are measured by GPS position, so an early or late LAP press is not in them.',
  ];
  return (
    <>
      <TableHeader columns={[TURN_COLUMN, TIME_COLUMN, ...columns]} />
      <ScrollView>
        {grid.turns.map((turn) => (
          <TableRow key={turn.order} onPress={() => onOpenTurn(turn)}>
            <TurnCell turn={turn} />
            <TimeCell loss={losses?.[turn.order]} spreadMs={computeSpreadMs(listDurationsMs(paceLaps, turn))} />
            {columns.map(({ title, weight, formatValue }) => (
              <TableCell key={title} weight={weight}>
                {valuesByTurn[turn.order].map((values, lapIndex) => (
                  <CellText key={lapIndex} color={lapIndex === 0 ? 'text' : 'reference'}>
                    {formatValue(values)}
                  </CellText>
                ))}
              </TableCell>
            ))}
          </TableRow>
        ))}
        {reference && (
          <TableRow onPress={() => onOpenTurn(null)}>
            <TableCell weight={TURN_COLUMN.weight}>
              <CellText>Lap</CellText>
            </TableCell>
            <TimeCell loss={{ lossMs: selected.durationMs - reference.durationMs, isMeasured: true }} spreadMs={null} />
            <TableCell weight={columns.length} />
          </TableRow>
        )}
        <TableNote>{explanations.filter(Boolean).join(' ')}</TableNote>
      </ScrollView>
    </>
  );
}

function GLeanPlot({ plot }: { plot: ScatterPlot }): ReactNode {
  const buildPlot = useCallback((size: Size) => buildScatterPlot(plot, size), [plot]);
  return (
    <DisplayListView
      accessible
      role="img"
      aria-label="Braking and drive against lean"
      buildStaticLayer={buildPlot}
      style={styles.plot}
    />
  );
}

export function TurnTable(props: TurnTableProps): ReactNode {
  const [choice, setChoice] = useState<Phase | 'plot'>('braking');
  const plot = useMemo(() => buildGLeanPlot(props.comparison), [props.comparison]);
  const view = choice === 'plot' && plot === null ? 'braking' : choice;
  return (
    <>
      <View style={styles.phases}>
        <SegmentedControl
          label="Measures"
          isLabelHidden
          options={{ ...PHASE_LABELS, ...(plot && { plot: 'g / lean' }) }}
          value={view}
          onChange={setChoice}
        />
      </View>
      {view === 'plot' ? plot && <GLeanPlot plot={plot} /> : <PhaseTable {...props} phase={view} />}
    </>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  turn: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', width: 40 },
  phases: { padding: space.xs },
  plot: { flex: 1, margin: space.sm },
}));
