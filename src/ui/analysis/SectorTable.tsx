import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatDecimal, formatSpeed } from '../../core/analysis/analysisText';
import { computeSpreadMs, type LapRow } from '../../core/analysis/lapTable';
import type { SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import { ABSENT_TEXT } from '../../core/telemetry/formatting';
import type { Lap } from '../../core/telemetry/lap';
import { SPEED_UNIT_LABELS } from '../../core/telemetry/units';
import { formatLapDuration, formatOptimalLap, isLapUncertain, LAP_KIND_LABELS } from '../../core/timing/lapText';
import { Badge } from '../components/Badge';
import { Statistic, StatisticRow } from '../components/Statistic';
import { useUnits } from '../hooks/useUnits';
import { CellText, TableCell, TableHeader, TableNote, TableRow } from './Table';

const LIST_STYLE = { flex: 1 };
/** More sectors continue on the next line of their row. */
const MAX_SECTOR_COLUMN_COUNT = 3;
const WEIGHTS = { index: 0.6, time: 1.35, sectors: 3.15, peak: 0.8 };

function LapStatistics({ analysis: { bestLap, optimalLapMs, paceLaps } }: { analysis: SessionAnalysis }): ReactNode {
  const spreadMs = computeSpreadMs(paceLaps.map(({ lap }) => lap.durationMs));
  return (
    <View style={styles.statistics}>
      <StatisticRow>
        <Statistic label="Best lap" value={bestLap ? formatLapDuration(bestLap) : ABSENT_TEXT} color="best" />
        <Statistic label="Optimal lap" value={formatOptimalLap({ bestLap, optimalLapMs })} />
        <Statistic label="Consistency" value={spreadMs === null ? ABSENT_TEXT : `±${(spreadMs / 1000).toFixed(2)} s`} />
      </StatisticRow>
    </View>
  );
}

/** A lap that cannot be the best shows the reason instead of its sectors. */
function SectorCells({ row, bestTimesMs }: { row: LapRow; bestTimesMs: number[] }): ReactNode {
  const { lap, sectorTimesMs } = row;
  const isUncertain = isLapUncertain({ uncertaintyMs: row.sectorUncertaintyMs });
  if (lap.kind !== 'timed' || sectorTimesMs === null) {
    return (
      <TableCell weight={WEIGHTS.sectors}>
        <Badge text={LAP_KIND_LABELS[lap.kind] || 'Not a whole lap'} color="secondaryText" />
      </TableCell>
    );
  }
  return (
    <View style={styles.sectors}>
      {sectorTimesMs.map((sectorMs, sectorIndex) => (
        <View key={sectorIndex} style={styles.sector(Math.min(MAX_SECTOR_COLUMN_COUNT, sectorTimesMs.length))}>
          <CellText color={sectorMs === bestTimesMs[sectorIndex] && !isUncertain ? 'best' : 'secondaryText'}>
            {isUncertain && sectorMs > 0 ? `~${formatDecimal(sectorMs / 1000, 1)}` : formatDecimal(sectorMs / 1000, 2)}
          </CellText>
        </View>
      ))}
    </View>
  );
}

interface SectorTableProps {
  analysis: SessionAnalysis;
  selectedLap: Lap;
  onSelectLap: (lap: Lap) => void;
}

function SectorRow({
  row,
  hasLean,
  analysis,
  selectedLap,
  onSelectLap,
}: SectorTableProps & { row: LapRow; hasLean: boolean }): ReactNode {
  const { speedUnit } = useUnits();
  const { lap } = row;
  return (
    <TableRow
      role="radio"
      aria-checked={lap === selectedLap}
      disabled={row.sectorTimesMs === null}
      onPress={() => onSelectLap(lap)}
    >
      <TableCell weight={WEIGHTS.index}>
        <CellText color="secondaryText">{lap.index}</CellText>
      </TableCell>
      <TableCell weight={WEIGHTS.time}>
        <CellText color={lap === analysis.bestLap ? 'best' : 'text'}>{formatLapDuration(lap)}</CellText>
      </TableCell>
      <SectorCells row={row} bestTimesMs={analysis.bestSectorTimesMs} />
      <TableCell weight={WEIGHTS.peak}>
        <CellText>{formatSpeed(row.topSpeedKmh, speedUnit)}</CellText>
      </TableCell>
      {hasLean && (
        <TableCell weight={WEIGHTS.peak}>
          <CellText>{formatDecimal(row.peakLeanDeg)}</CellText>
        </TableCell>
      )}
    </TableRow>
  );
}

export function SectorTable(props: SectorTableProps): ReactNode {
  const { analysis } = props;
  const { speedUnit } = useUnits();
  const hasLean = analysis.rows.some(({ peakLeanDeg }) => peakLeanDeg !== null);
  const sectorNumbers = analysis.bestSectorTimesMs.map((_, index) => index + 1);
  const firstNumbers = sectorNumbers.slice(0, MAX_SECTOR_COLUMN_COUNT);
  const columns = [
    { title: 'Lap', weight: WEIGHTS.index },
    { title: 'Time', weight: WEIGHTS.time },
    ...firstNumbers.map((firstNumber) => ({
      title: 'Sector',
      subtitle: sectorNumbers.filter((number) => (number - firstNumber) % MAX_SECTOR_COLUMN_COUNT === 0).join(' / '),
      weight: WEIGHTS.sectors / firstNumbers.length,
    })),
    { title: 'Top', subtitle: SPEED_UNIT_LABELS[speedUnit], weight: WEIGHTS.peak },
    ...(hasLean ? [{ title: 'Lean', subtitle: 'deg', weight: WEIGHTS.peak }] : []),
  ];
  return (
    <>
      <LapStatistics analysis={analysis} />
      <TableHeader columns={columns} />
      <LegendList
        data={analysis.rows}
        extraData={props}
        keyExtractor={({ lap }) => String(lap.startMs)}
        renderItem={({ item }) => <SectorRow {...props} row={item} hasLean={hasLean} />}
        estimatedItemSize={48}
        recycleItems
        style={LIST_STYLE}
        ListFooterComponent={
          <TableNote>
            Purple is the best, and ~ marks a time that the GPS leaves uncertain. The optimal lap is your best lap
            without its losses to the other laps of this session. Consistency is how much your laps vary, among those
            within 7 % of the best.
          </TableNote>
        }
      />
    </>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  statistics: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  sectors: { flex: WEIGHTS.sectors, flexDirection: 'row', flexWrap: 'wrap' },
  sector: (columnCount: number) => ({ width: `${Math.floor(100 / columnCount)}%`, alignItems: 'flex-end' }),
}));
