import type { ReactNode } from 'react';

import { formatLapTime } from '../../core/telemetry/formatting';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { RowLabel } from '../components/RowLabel';

interface OptionRowProps {
  title: string;
  caption?: string;
  lapMs?: number | null;
  /** Undefined for a row that opens a list. */
  isChecked?: boolean;
  onPress: () => void;
}

export function OptionRow({ title, caption, lapMs, isChecked, onPress }: OptionRowProps): ReactNode {
  return (
    <ListRow role={isChecked === undefined ? 'button' : 'radio'} aria-checked={isChecked} onPress={onPress}>
      <RowLabel title={title} caption={caption} maxLineCount={1} />
      {typeof lapMs === 'number' && <AppText variant="strong">{formatLapTime(lapMs)}</AppText>}
      {isChecked !== false && <Icon name={isChecked ? 'check' : 'chevron-right'} />}
    </ListRow>
  );
}
