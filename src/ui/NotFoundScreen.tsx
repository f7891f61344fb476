import { router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

function returnToConsole(): void {
  router.dismissTo('/');
}

export function NotFoundScreen(): ReactNode {
  useFocusEffect(returnToConsole);
  return null;
}
