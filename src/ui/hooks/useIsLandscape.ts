import { useUnistyles } from 'react-native-unistyles';

export function useIsLandscape(): boolean {
  const { width, height } = useUnistyles().rt.screen;
  return width > height;
}
