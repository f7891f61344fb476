import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PaletteColor } from '../../core/graphics/palette';
import { formatLapDuration } from '../../core/timing/lapText';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { LapPicker, ReferencePicker, type PickerProps } from './LapPickers';

interface SelectorProps {
  texts: [label: string, value: string];
  color: PaletteColor;
  onPress: () => void;
}

function Selector({ texts: [label, value], color, onPress }: SelectorProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.selector(color === 'reference')}>
      <AppText variant="label" numberOfLines={1}>
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant="strong" color={color} numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
        <Icon name="arrow-drop-down" color={color} />
      </View>
    </Touchable>
  );
}

type LapSelectorsProps = Omit<PickerProps, 'onClose'>;

function getLapTexts({
  analysis,
  selection: { chosenLap, selected },
  isDebrief,
}: LapSelectorsProps): SelectorProps['texts'] {
  if (isDebrief && chosenLap === null) return ['Debrief of', 'All laps'];
  return [
    `Lap ${selected.lap.index}${selected.lap === analysis.bestLap ? ' · Best' : ''}`,
    formatLapDuration(selected.lap),
  ];
}

function getReferenceTexts({ selection: { choice, reference }, isDebrief }: LapSelectorsProps): SelectorProps['texts'] {
  if (isDebrief && (choice === null || choice.lapIndex === null))
    return ['Against best turns of', choice?.name ?? 'This session'];
  if (reference === null) return ['Against', choice?.name ?? 'Choose'];
  return [
    `Against lap ${reference.lap.index}${choice === null ? '' : ` · ${choice.name}`}`,
    formatLapDuration(reference.lap),
  ];
}

export function LapSelectors(props: LapSelectorsProps): ReactNode {
  const [openPicker, setOpenPicker] = useState<'lap' | 'reference' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  return (
    <View style={styles.row}>
      <Selector texts={getLapTexts(props)} color="text" onPress={() => setOpenPicker('lap')} />
      <View style={styles.divider} />
      <Selector texts={getReferenceTexts(props)} color="reference" onPress={() => setOpenPicker('reference')} />
      {openPicker === 'lap' && <LapPicker {...props} onClose={closePicker} />}
      {openPicker === 'reference' && <ReferencePicker {...props} onClose={closePicker} />}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space, minTouchSize }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.rule },
  selector: (canShrink: boolean) => ({
    flexGrow: 1,
    flexShrink: canShrink ? 1 : 0,
    justifyContent: 'center',
    minHeight: minTouchSize,
    paddingVertical: space.xs,
    paddingLeft: space.md,
  }),
  valueRow: { flexDirection: 'row', alignItems: 'center' },
  value: { flexShrink: 1, fontSize: 21 },
  divider: { width: 1, backgroundColor: colors.rule },
}));
