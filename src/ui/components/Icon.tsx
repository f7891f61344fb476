import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';

import { PALETTE, type PaletteColor } from '../../core/graphics/palette';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

/** Decorative: the control or the text beside it has the accessible name. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  return <MaterialIcons aria-hidden name={name} size={size} color={PALETTE[color]} />;
}
