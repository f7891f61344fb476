import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the touch target, and the state is a word as well as a position. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      meaning={isOn ? 'switch off' : 'switch on'}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowLabel variant="body" title={label} caption={description} />
      <View style={styles.track(isOn)}>
        <View style={styles.thumb(isOn)} />
        <AppText
          variant="label"
          color={isOn ? 'background' : 'secondaryText'}
          allowFontScaling={false}
          style={styles.state}
        >
          {isOn ? 'ON' : 'OFF'}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md, minHeight: theme.minTouchSize },
  track: (isOn: boolean) => ({
    flexDirection: isOn ? 'row-reverse' : 'row',
    alignItems: 'center',
    width: 68,
    padding: 3,
    borderWidth: 1,
    borderRadius: theme.cornerRadius,
    borderColor: theme.colors.secondaryText,
    backgroundColor: isOn ? theme.colors.text : theme.colors.surface,
  }),
  thumb: (isOn: boolean) => ({
    width: 22,
    height: 26,
    borderRadius: 2,
    backgroundColor: isOn ? theme.colors.background : theme.colors.secondaryText,
  }),
  state: { flex: 1, textAlign: 'center' },
}));
