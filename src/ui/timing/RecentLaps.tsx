import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { ABSENT_TEXT } from '../../core/telemetry/formatting';
import { findBestLap, type Lap } from '../../core/telemetry/lap';
import { formatLapDuration, getLapNote } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useServices } from '../servicesContext';
import { getLapColor } from './lapColor';

const RECENT_LAP_COUNT = 5;

function LapRow({ lap, bestLap, fontSize }: { lap: Lap; bestLap: Lap | null; fontSize: number }): ReactNode {
  const isBest = lap === bestLap;
  const note = getLapNote(lap, bestLap);
  const timeText = formatLapDuration(lap);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`Lap ${lap.index} ${timeText} ${note}`.trim()}
      style={styles.row(isBest)}
    >
      <AppText
        variant="strong"
        color={isBest ? 'background' : 'secondaryText'}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label(fontSize)}
      >
        {lap.index} {note}
      </AppText>
      <AppText
        variant="value"
        color={isBest ? 'background' : getLapColor(lap, bestLap)}
        allowFontScaling={false}
        style={styles.time(fontSize)}
      >
        {timeText}
      </AppText>
    </View>
  );
}

/** The last five laps, newest first. An older best lap stays below them. */
export function RecentLaps(): ReactNode {
  const laps = useStore(useServices().lapTimer.store, (state) => state.laps);
  const [size, onLayout] = useLayoutSize();
  const bestLap = findBestLap(laps);
  const shownLaps = laps.filter((lap, index) => index >= laps.length - RECENT_LAP_COUNT || lap === bestLap).reverse();
  const rowCount = Math.max(RECENT_LAP_COUNT, shownLaps.length);
  const fontSize = size === null ? 16 : Math.floor(Math.min((size.height / rowCount) * 0.8, size.width / 5.8));
  return (
    <View role="list" aria-label="Last laps" onLayout={onLayout} style={styles.list}>
      {Array.from({ length: rowCount }, (_, rowIndex) =>
        rowIndex < shownLaps.length ? (
          <LapRow key={rowIndex} lap={shownLaps[rowIndex]} bestLap={bestLap} fontSize={fontSize} />
        ) : (
          <View key={rowIndex} aria-hidden style={styles.row(false)}>
            <AppText variant="label" allowFontScaling={false}>
              {rowIndex === 0 ? 'Last laps' : ABSENT_TEXT}
            </AppText>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  list: { flex: 1 },
  row: (isBest: boolean) => ({
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderColor: isBest ? colors.best : colors.rule,
    backgroundColor: isBest ? colors.best : colors.background,
  }),
  label: (fontSize: number) => ({ flex: 1, fontSize: Math.max(14, fontSize * 0.62) }),
  time: (fontSize: number) => ({ fontSize }),
}));
