import { RobotoCondensed_500Medium } from '@expo-google-fonts/roboto-condensed/500Medium';
import { RobotoCondensed_700Bold } from '@expo-google-fonts/roboto-condensed/700Bold';
import { RobotoCondensed_800ExtraBold_Italic } from '@expo-google-fonts/roboto-condensed/800ExtraBold_Italic';

/** Roboto Condensed has tabular figures by default, which Skia's unshaped text needs. */
export const FONT_ASSETS = { RobotoCondensed_500Medium, RobotoCondensed_700Bold, RobotoCondensed_800ExtraBold_Italic };
