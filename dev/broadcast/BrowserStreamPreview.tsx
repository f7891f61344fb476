import type { ReactNode } from 'react';

export function BrowserStreamPreview(): ReactNode {
  return null;
}
