import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Button } from './Button';
import { RowLabel } from './RowLabel';

interface StepperProps {
  label: string;
  description?: string;
  /** The selectable values, ascending. */
  steps: readonly number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => unknown;
}

/** A number that can be set without a keyboard. */
export function Stepper({ label, description, steps, value, formatValue, onChange }: StepperProps): ReactNode {
  const lowerValue = steps.filter((step) => step < value).pop() ?? value;
  const higherValue = steps.find((step) => step > value) ?? value;
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <RowLabel variant="body" title={label} caption={description} />
      <View style={styles.control}>
        <Button
          variant="icon"
          icon="remove"
          label={`Decrease ${label}`}
          isDisabled={lowerValue === value}
          onPress={() => onChange(lowerValue)}
        />
        <AppText variant="strong" aria-live="polite" style={styles.value}>
          {formatValue(value)}
        </AppText>
        <Button
          variant="icon"
          icon="add"
          label={`Increase ${label}`}
          isDisabled={higherValue === value}
          onPress={() => onChange(higherValue)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space, cornerRadius }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: cornerRadius,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 48, textAlign: 'center' },
}));
