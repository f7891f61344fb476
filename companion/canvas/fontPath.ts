import { createRequire } from 'node:module';

/** The font file that the app bundles. */
export const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/roboto-condensed/700Bold/RobotoCondensed_700Bold.ttf',
);
