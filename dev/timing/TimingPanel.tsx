import type { ReactNode } from 'react';

import type { DevHost } from '../browser/devHost';

export function TimingPanel(_props: { host: DevHost }): ReactNode {
  return null;
}
