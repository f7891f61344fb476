import type { ReactNode } from 'react';

export function DeviceNotices(): ReactNode {
  return null;
}
