import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowLabel } from './RowLabel';

interface ActionRowProps {
  icon: IconName;
  label: string;
  /** The current value, or what the action is for. */
  caption?: string;
  onPress: () => unknown;
}

/** A secondary action, in a list of them. */
export function ActionRow({ icon, label, caption, onPress }: ActionRowProps): ReactNode {
  return (
    <ListRow aria-label={label} accessibilityHint={caption} onPress={onPress}>
      <Icon name={icon} />
      <RowLabel variant="body" title={label} caption={caption} />
      <Icon name="chevron-right" color="secondaryText" />
    </ListRow>
  );
}
