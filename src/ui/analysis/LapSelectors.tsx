import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import type { PaletteColor } from '../../core/graphics/palette';
import type { Session } from '../../core/recording/session';
import { formatLapDuration } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { LapPicker, ReferencePicker } from './LapPickers';
import type { LapSelection } from './useLapSelection';
import type { SessionLap } from './usePersonalBest';

interface SelectorProps {
  label: string;
  value: string;
  color: PaletteColor;
  /** Without it, the selector only shows its texts. */
  onPress?: () => void;
}

function Selector({ label, value, color, onPress }: SelectorProps): ReactNode {
  return (
    <Touchable role={onPress && 'button'} disabled={!onPress} onPress={onPress} style={styles.selector}>
      <AppText variant="label" numberOfLines={1}>
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant="strong" color={color} numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
        {onPress && <Icon name="arrow-drop-down" color={color} />}
      </View>
    </Touchable>
  );
}

interface LapSelectorsProps {
  session: Session;
  analysis: SessionAnalysis;
  selection: LapSelection;
  /** False in the debrief, which compares each corner with a lap of its own. */
  hasReference: boolean;
}

export function LapSelectors({ session, analysis, selection, hasReference }: LapSelectorsProps): ReactNode {
  const [openPicker, setOpenPicker] = useState<'lap' | 'reference' | null>(null);
  const { selected, referenceChoice } = selection;
  const pickerProps = { session, analysis, selection, onClose: () => setOpenPicker(null) };
  const describeReference = ({ lap, session: { id, name } }: SessionLap): string =>
    id === session.id ? `Against lap ${lap.index}` : `Lap ${lap.index} · ${name}`;
  return (
    <View style={styles.row}>
      <Selector
        label={`Lap ${selected.lap.index}${selected.lap === analysis.lapTable.bestLap ? ' · Best' : ''}`}
        value={formatLapDuration(selected.lap)}
        color="text"
        onPress={() => setOpenPicker('lap')}
      />
      <View style={styles.divider} />
      {hasReference ? (
        <Selector
          label={referenceChoice ? describeReference(referenceChoice) : 'Against'}
          value={referenceChoice ? formatLapDuration(referenceChoice.lap) : 'Choose'}
          color="reference"
          onPress={() => setOpenPicker('reference')}
        />
      ) : (
        <Selector label="Against your" value="best turns" color="secondaryText" />
      )}
      {openPicker === 'lap' && <LapPicker {...pickerProps} />}
      {openPicker === 'reference' && <ReferencePicker {...pickerProps} />}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space, minTouchSize }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.rule },
  selector: {
    flex: 1,
    justifyContent: 'center',
    minHeight: minTouchSize,
    paddingVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center' },
  value: { flexShrink: 1, fontSize: 21 },
  divider: { width: 1, backgroundColor: colors.rule },
}));
