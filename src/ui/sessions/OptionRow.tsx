import type { ReactNode } from 'react';

import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { RowLabel } from '../components/RowLabel';

interface OptionRowProps {
  title: string;
  caption?: string;
  children?: ReactNode;
  /** Undefined for a row that opens a list. */
  isChecked?: boolean;
  onPress: () => void;
}

export function OptionRow({ title, caption, children, isChecked, onPress }: OptionRowProps): ReactNode {
  return (
    <ListRow role={isChecked === undefined ? 'button' : 'radio'} aria-checked={isChecked} onPress={onPress}>
      <RowLabel title={title} caption={caption} maxLineCount={1} />
      {children}
      {isChecked !== false && <Icon name={isChecked ? 'check' : 'chevron-right'} />}
    </ListRow>
  );
}
