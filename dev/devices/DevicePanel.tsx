import type { ReactNode } from 'react';

import type { DevHost } from '../browser/devHost';

export function DevicePanel(_props: { host: DevHost }): ReactNode {
  return null;
}
