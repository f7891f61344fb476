import type { ReactNode } from 'react';

export function VehicleSettings(): ReactNode {
  return null;
}
