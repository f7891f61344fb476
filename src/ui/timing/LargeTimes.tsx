import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { PaletteColor } from '../../core/graphics/palette';
import { ABSENT_TEXT } from '../../core/telemetry/formatting';
import { findBestLap, type Lap, type RunningLap } from '../../core/telemetry/lap';
import { formatLapDuration, getLapNote } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { FittedText } from '../components/FittedText';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useServices } from '../servicesContext';
import { DeltaBar, describeDelta } from './DeltaPanel';
import { getLapColor } from './lapColor';
import {
  computeLastLapGapMs,
  formatSectorTime,
  useLiveDelta,
  useRecentSector,
  useRunningTimeText,
} from './useLiveTimes';

interface TimeCellProps {
  /** For screen readers. */
  label: string;
  title: string;
  text: string;
  color?: PaletteColor;
  note?: { text: string; color: PaletteColor };
  /** Fills the cell with `color`. */
  isInverted?: boolean;
}

/** Cells of equal size have equal digits. */
function TimeCell({ label, title, text, color = 'text', note, isInverted = false }: TimeCellProps): ReactNode {
  const getColor = (normalColor: PaletteColor): PaletteColor => (isInverted ? 'background' : normalColor);
  const textProps = { variant: 'strong', allowFontScaling: false, numberOfLines: 1 } as const;
  return (
    <View style={styles.cell(isInverted ? color : 'background')}>
      <View style={styles.header}>
        <AppText {...textProps} color={getColor('secondaryText')} style={[styles.caption, styles.fill]}>
          {title}
        </AppText>
        {note !== undefined && (
          <AppText {...textProps} color={getColor(note.color)} style={styles.caption}>
            {note.text}
          </AppText>
        )}
      </View>
      <FittedText label={label} text={text} templateText="0:00.00" color={getColor(color)} isTight />
    </View>
  );
}

function RunningTime({ runningLap }: { runningLap: RunningLap | null }): ReactNode {
  const title = runningLap === null ? 'No lap running' : `Lap ${runningLap.index}`;
  return <TimeCell label="Lap time" title={title} text={useRunningTimeText(runningLap)} />;
}

function Delta({ runningLap }: { runningLap: RunningLap | null }): ReactNode {
  const { deltaMs, referenceName, noteText, noteColor } = useLiveDelta(runningLap);
  const note = { text: noteColor === 'warning' ? noteText : `Predicted ${noteText}`, color: noteColor };
  const title = referenceName === null ? 'Delta' : `vs ${referenceName}`;
  return <TimeCell label="Delta" title={title} note={note} {...describeDelta(deltaMs)} />;
}

function LiveDeltaBar(): ReactNode {
  return (
    <View style={styles.bar}>
      <DeltaBar deltaMs={useLiveDelta(null).deltaMs} />
    </View>
  );
}

/** A sector's time replaces the last lap for a moment. The last sector ends with the lap, and is its title. */
function LastLap({ laps }: { laps: readonly Lap[] }): ReactNode {
  const sector = useRecentSector();
  const sectorGap = describeDelta(sector?.gapMs ?? null);
  if (sector !== null && !sector.isLast) {
    const [title, text] = [`Sector ${sector.index}`, formatSectorTime(sector)];
    return (
      <TimeCell label="Sector time" title={title} text={text} color={sectorGap.color} note={sectorGap} isInverted />
    );
  }
  const [lap, bestLap, gapMs] = [laps.at(-1), findBestLap(laps), computeLastLapGapMs(laps)];
  if (lap === undefined) return <TimeCell label="Last lap time" title="Last lap" text={ABSENT_TEXT} />;
  const title = sector === null ? 'Last lap' : `S${sector.index} ${formatSectorTime(sector)} (${sectorGap.text})`;
  return (
    <TimeCell
      label="Last lap time"
      title={[title, getLapNote(lap, bestLap)].filter(Boolean).join(' · ')}
      text={formatLapDuration(lap)}
      color={getLapColor(lap, bestLap)}
      note={gapMs === null ? undefined : describeDelta(gapMs)}
      isInverted={sector !== null}
    />
  );
}

/** The running time, the delta and the last lap at one size. `children` fill a fourth cell. */
export function LargeTimes({ children }: { children: ReactNode }): ReactNode {
  const { runningLap, laps } = useStore(useServices().lapTimer.store);
  const isLandscape = useIsLandscape();
  return (
    <>
      <View style={styles.pair(isLandscape, 2)}>
        <RunningTime runningLap={runningLap} />
        <Delta runningLap={runningLap} />
      </View>
      <LiveDeltaBar />
      <View style={styles.pair(isLandscape, isLandscape ? 2 : 1)}>
        <LastLap laps={laps} />
        {isLandscape && <View style={styles.cell('background')}>{children}</View>}
      </View>
      {!isLandscape && <View style={styles.pair(false, 1.2)}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create(({ colors, space, cornerRadius }, { screen }) => ({
  pair: (isRow: boolean, flex: number) => ({ flex, flexDirection: isRow ? 'row' : 'column', columnGap: space.md }),
  cell: (backgroundColor: PaletteColor) => ({
    flex: 1,
    paddingHorizontal: space.xs,
    borderRadius: cornerRadius,
    backgroundColor: colors[backgroundColor],
  }),
  header: { flexDirection: 'row', gap: space.sm },
  caption: { fontSize: Math.min(28, Math.round(Math.min(screen.width, screen.height) * 0.053)) },
  fill: { flex: 1 },
  bar: { height: Math.max(14, Math.round(screen.height * 0.028)) },
}));
