import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  isLabelHidden?: boolean;
  isVertical?: boolean;
  /** Maps each offered value to its text, in display order. */
  options: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value extends string>({
  label,
  isLabelHidden = false,
  isVertical = false,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText>{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.group(isVertical)}>
        {(Object.entries(options) as [Value, string][]).map(([optionValue, text]) => (
          <Touchable
            key={optionValue}
            role="radio"
            aria-label={text}
            aria-checked={optionValue === value}
            onPress={() => onChange(optionValue)}
            style={styles.segment(optionValue === value)}
          >
            <AppText variant="strong" color={optionValue === value ? 'background' : 'text'} style={styles.text}>
              {text}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.space.xs },
  group: (isVertical: boolean) => ({ flexDirection: isVertical ? 'column' : 'row', gap: theme.space.xs }),
  segment: (isSelected: boolean) => ({
    flex: 1,
    justifyContent: 'center',
    minHeight: theme.minTouchSize,
    padding: theme.space.xs,
    borderWidth: 1,
    borderRadius: theme.cornerRadius,
    borderColor: isSelected ? theme.colors.text : theme.colors.rule,
    backgroundColor: isSelected ? theme.colors.text : theme.colors.surface,
  }),
  text: { textAlign: 'center' },
}));
