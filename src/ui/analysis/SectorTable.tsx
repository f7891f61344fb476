import { LegendList } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { LapRow, LapTable } from '../../core/analysis/lapTable';
import { ABSENT_TEXT } from '../../core/telemetry/formatting';
import type { Lap } from '../../core/telemetry/lap';
import { SPEED_UNIT_LABELS } from '../../core/telemetry/units';
import { formatLapDuration, LAP_KIND_LABELS } from '../../core/timing/lapText';
import { Badge } from '../components/Badge';
import { Statistic, StatisticRow } from '../components/Statistic';
import { useUnits } from '../hooks/useUnits';
import { LapTimeStatistic } from '../sessions/LapTimeStatistic';
import { formatInteger, formatSpeed } from './analysisText';
import { CellText, TableCell, TableHeader, TableNote, TableRow } from './Table';

const LIST_STYLE = { flex: 1 };
const SECTOR_INDEXES = [0, 1, 2];
const WEIGHTS = { index: 0.6, time: 1.35, sector: 1.05, peak: 0.8 };

function LapStatistics({ lapTable: { bestLap, optimalLapMs, consistencyMs } }: { lapTable: LapTable }): ReactNode {
  return (
    <View style={styles.statistics}>
      <StatisticRow>
        <LapTimeStatistic label="Best lap" durationMs={bestLap?.durationMs ?? null} color="best" />
        <LapTimeStatistic label="Optimal lap" durationMs={optimalLapMs} />
        <Statistic
          label="Consistency"
          value={consistencyMs === null ? ABSENT_TEXT : `±${(consistencyMs / 1000).toFixed(2)} s`}
        />
      </StatisticRow>
    </View>
  );
}

/** A lap that cannot be the best says why, in place of its sectors. */
function SectorCells({
  row: { lap, isWhole, sectorTimesMs },
  lapTable,
}: {
  row: LapRow;
  lapTable: LapTable;
}): ReactNode {
  if (lap.kind !== 'timed' || (!isWhole && sectorTimesMs === null)) {
    return (
      <TableCell weight={SECTOR_INDEXES.length * WEIGHTS.sector}>
        <Badge text={LAP_KIND_LABELS[lap.kind] || 'Not a whole lap'} color="secondaryText" />
      </TableCell>
    );
  }
  return SECTOR_INDEXES.map((sectorIndex) => {
    const sectorMs = sectorTimesMs?.[sectorIndex] ?? null;
    return (
      <TableCell key={sectorIndex} weight={WEIGHTS.sector}>
        <CellText color={sectorMs === lapTable.bestSectorTimesMs?.[sectorIndex] ? 'best' : 'secondaryText'}>
          {sectorMs === null ? ABSENT_TEXT : (sectorMs / 1000).toFixed(2)}
        </CellText>
      </TableCell>
    );
  });
}

interface SectorTableProps {
  lapTable: LapTable;
  selectedLap: Lap;
  onSelectLap: (lap: Lap) => void;
}

function SectorRow({
  row,
  hasLean,
  lapTable,
  selectedLap,
  onSelectLap,
}: SectorTableProps & { row: LapRow; hasLean: boolean }): ReactNode {
  const { speedUnit } = useUnits();
  const { lap } = row;
  return (
    <TableRow role="radio" aria-checked={lap === selectedLap} disabled={!row.isWhole} onPress={() => onSelectLap(lap)}>
      <TableCell weight={WEIGHTS.index}>
        <CellText color="secondaryText">{lap.index}</CellText>
      </TableCell>
      <TableCell weight={WEIGHTS.time}>
        <CellText color={lap === lapTable.bestLap ? 'best' : 'text'}>{formatLapDuration(lap)}</CellText>
      </TableCell>
      <SectorCells row={row} lapTable={lapTable} />
      <TableCell weight={WEIGHTS.peak}>
        <CellText>{formatSpeed(row.topSpeedKmh, speedUnit)}</CellText>
      </TableCell>
      {hasLean && (
        <TableCell weight={WEIGHTS.peak}>
          <CellText>{formatInteger(row.peakLeanDeg)}</CellText>
        </TableCell>
      )}
    </TableRow>
  );
}

export function SectorTable(props: SectorTableProps): ReactNode {
  const { lapTable } = props;
  const { speedUnit } = useUnits();
  const hasLean = lapTable.rows.some(({ peakLeanDeg }) => peakLeanDeg !== null);
  const columns = [
    { title: 'Lap', weight: WEIGHTS.index },
    { title: 'Time', weight: WEIGHTS.time },
    ...SECTOR_INDEXES.map((sectorIndex) => ({
      title: 'Sector',
      subtitle: String(sectorIndex + 1),
      weight: WEIGHTS.sector,
    })),
    { title: 'Top', subtitle: SPEED_UNIT_LABELS[speedUnit], weight: WEIGHTS.peak },
    ...(hasLean ? [{ title: 'Lean', subtitle: 'deg', weight: WEIGHTS.peak }] : []),
  ];
  return (
    <>
      <LapStatistics lapTable={lapTable} />
      <TableHeader columns={columns} />
      <LegendList
        data={lapTable.rows}
        extraData={props}
        keyExtractor={({ lap }) => String(lap.index)}
        renderItem={({ item }) => <SectorRow {...props} row={item} hasLean={hasLean} />}
        estimatedItemSize={48}
        recycleItems
        style={LIST_STYLE}
        ListFooterComponent={
          <TableNote>
            Purple is the best. The optimal lap is the sum of the best sectors. Consistency is the standard deviation of
            the laps within 7 % of the best.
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
}));
