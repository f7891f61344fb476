import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PaletteColor } from '../../core/graphics/palette';
import { AppText } from '../components/AppText';
import { ListRow } from './ListRow';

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
    <View style={[styles.row, styles.header]}>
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

export function TableRow(props: Omit<ComponentProps<typeof ListRow>, 'style'>): ReactNode {
  return <ListRow {...props} style={[styles.row, props['aria-checked'] === true && styles.checkedRow]} />;
}

export function TableNote({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText variant="caption" style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create(({ colors, space }) => ({
  row: { gap: 0, paddingRight: space.md, borderLeftWidth: space.xs, borderLeftColor: colors.background },
  checkedRow: { borderLeftColor: colors.text, backgroundColor: colors.surface },
  header: { flexDirection: 'row', paddingVertical: space.xs },
  cell: (weight: number) => ({ flex: weight, alignItems: 'flex-end' }),
  text: { fontSize: 17 },
  title: { letterSpacing: 0, textAlign: 'right' },
  note: { padding: space.lg, borderTopWidth: 1, borderColor: colors.rule },
}));
