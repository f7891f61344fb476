import type { ReactNode } from 'react';

import type { Session } from '../../core/recording/session';
import { AppText } from '../components/AppText';

const DAMAGE_TEXTS = {
  incomplete: 'Part of this recording is damaged. You see and share everything that can still be read.',
  unreadable: 'Nothing of this recording can be read. The phone may have lost power before it was saved.',
} as const;

export function DamageNotice({ session: { damage } }: { session: Session }): ReactNode {
  return damage && <AppText color="warning">{DAMAGE_TEXTS[damage]} Restoring a backup of it repairs it.</AppText>;
}
