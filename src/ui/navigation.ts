import { router } from 'expo-router';

/** The screens that a rider keeps open at speed. Nothing covers or closes them. */
export const UNINTERRUPTED_PATHS = ['/sync', '/blackout', '/lock'];

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
