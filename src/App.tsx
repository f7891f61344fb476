import './ui/theme';

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { loadAppPainter } from './rendering/appPainter';
import type { PaintDisplayList } from './rendering/skiaPainter';
import type { Services } from './services/createServices';
import { PainterContext } from './ui/components/DisplayListView';
import { FONT_ASSETS } from './ui/fonts';
import { ServicesContext } from './ui/servicesContext';

const routes = require.context('./routes');

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [painter, setPainter] = useState<PaintDisplayList | null>(null);
  useEffect(() => {
    loadAppPainter().then(
      (loadedPainter) => setPainter(() => loadedPainter),
      (error: unknown) => services.logger.error('Loading the Skia font failed', error),
    );
  }, [services]);

  if (!areFontsLoaded && fontError === null) return null;
  return (
    <ServicesContext value={services}>
      <PainterContext value={painter}>
        <ExpoRoot context={routes} />
      </PainterContext>
    </ServicesContext>
  );
}
