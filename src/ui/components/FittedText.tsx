import type { ReactNode } from 'react';
import { Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PaletteColor } from '../../core/graphics/palette';
import { ABSENT_TEXT } from '../../core/telemetry/formatting';
import { useLayoutSize } from '../hooks/useLayoutSize';

/** Advances of the bold font, in em, rounded up. */
export const DIGIT_WIDTH_EM = 0.52;
const PUNCTUATION_WIDTH_EM = 0.3;
/** A digit is 0.71 em high. */
const TIGHT_HEIGHT_EM = 0.8;

interface FittedTextProps {
  /** A number, possibly with a sign and separators. */
  text: string;
  /** The size also fits this text, so that it does not change with the number of digits. */
  templateText?: string;
  color?: PaletteColor;
  align?: 'left' | 'center' | 'right';
  /** Fits the digits to the container's height, instead of their line. */
  isTight?: boolean;
  /** Names the value for screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (widthEm, character) => widthEm + (':.'.includes(character) ? PUNCTUATION_WIDTH_EM : DIGIT_WIDTH_EM),
    0,
  );
}

/** A readout as large as its container allows. */
export function FittedText({
  text,
  templateText = '',
  color = 'text',
  align = 'center',
  isTight = false,
  label,
  style,
}: FittedTextProps): ReactNode {
  const [size, onLayout] = useLayoutSize();
  const widthEm = Math.max(estimateWidthEm(text), estimateWidthEm(templateText));
  const heightEm = isTight ? TIGHT_HEIGHT_EM : 1;
  const fontSize = size === null ? 16 : Math.floor(Math.min(size.height / heightEm, size.width / widthEm));
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      aria-valuetext={text}
      onLayout={onLayout}
      style={[styles.container, style]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        ellipsizeMode="clip"
        style={styles.text(fontSize, text === ABSENT_TEXT ? 'secondaryText' : color, align)}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, fonts }) => ({
  container: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  text: (fontSize: number, color: PaletteColor, textAlign: 'left' | 'center' | 'right') => ({
    position: 'absolute',
    left: 0,
    right: 0,
    color: colors[color],
    fontFamily: fonts.bold,
    fontSize,
    lineHeight: fontSize * 1.17,
    includeFontPadding: false,
    pointerEvents: 'none',
    textAlign,
  }),
}));
