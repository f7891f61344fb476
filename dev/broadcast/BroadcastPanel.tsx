import type { ReactNode } from 'react';

import type { DevHost } from '../browser/devHost';

export function BroadcastPanel(_props: { host: DevHost }): ReactNode {
  return null;
}
