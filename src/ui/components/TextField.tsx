import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PALETTE } from '../../core/graphics/palette';
import { AppText } from './AppText';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<TextInputProps, 'value' | 'onBlur'> {
  label: string;
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Called after the form has handled the blur. */
  onBlur?: () => void;
}

/** A labelled react-hook-form text field with its error beside it. */
export function TextField<Values extends FieldValues, Output>({
  label,
  control,
  name,
  onBlur,
  onChangeText,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const errorText = fieldState.error?.message;
  return (
    <View style={styles.field}>
      <AppText>{label}</AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        disableFullscreenUI
        placeholderTextColor={PALETTE.secondaryText}
        {...inputProps}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={() => {
          field.onBlur();
          onBlur?.();
        }}
        style={[styles.input(errorText !== undefined), style]}
      />
      {errorText !== undefined && (
        <AppText variant="caption" color="warning" role="alert">
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.space.xs },
  input: (hasError: boolean) => ({
    minHeight: theme.minTouchSize,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderWidth: 1,
    borderRadius: theme.cornerRadius,
    borderColor: hasError ? theme.colors.warning : theme.colors.secondaryText,
    backgroundColor: theme.colors.surface,
    color: theme.colors.text,
    fontFamily: theme.fonts.body,
    fontSize: 19,
  }),
}));
