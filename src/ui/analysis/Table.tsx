import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PaletteColor } from '../../core/graphics/palette';
import { AppText } from '../components/AppText';
import { ListRow } from '../components/ListRow';
import type { TouchableProps } from '../components/Touchable';

/** Seven columns share a phone's width, so their text cannot follow the system's size far. */
const MAX_DENSE_FONT_SCALE = 1.1;

export interface TableColumn {
  title: string;
  subtitle?: string;
  /** The column's share of the width. */
  weight: number;
}

export function CellText({ color, children }: { color?: PaletteColor; children: ReactNode }): ReactNode {
  return (
    <AppText
      variant="strong"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
      style={styles.text}
    >
      {children}
    </AppText>
  );
}

export function TableCell({ weight, children }: { weight: number; children?: ReactNode }): ReactNode {
  return <View style={styles.cell(weight)}>{children}</View>;
}

export function TableHeader({ columns }: { columns: readonly TableColumn[] }): ReactNode {
  return (
    <View style={[styles.row(false), styles.header]}>
      {columns.map(({ title, subtitle = '', weight }) => (
        <TableCell key={title + subtitle} weight={weight}>
          <AppText variant="label" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE} style={styles.title}>
            {`${title}\n${subtitle}`}
          </AppText>
        </TableCell>
      ))}
    </View>
  );
}

export function TableRow(props: Omit<TouchableProps, 'style'>): ReactNode {
  return <ListRow {...props} style={styles.row(props['aria-checked'] === true)} />;
}

export function TableNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.note}>
      <AppText variant="caption">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  row: (isChecked: boolean) => ({
    gap: 0,
    paddingVertical: space.xs,
    paddingRight: space.md,
    borderLeftWidth: space.xs,
    borderLeftColor: isChecked ? colors.text : colors.background,
    backgroundColor: isChecked ? colors.surface : colors.background,
  }),
  header: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.rule },
  cell: (weight: number) => ({ flex: weight, alignItems: 'flex-end' }),
  text: { fontSize: 17 },
  title: { letterSpacing: 0, textAlign: 'right' },
  note: { padding: space.lg },
}));
