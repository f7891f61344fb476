import './ui/theme';

import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { loadAppPainter } from './rendering/appPainter';
import type { PaintDisplayList } from './rendering/skiaPainter';
import type { Services } from './services/createServices';
import { StreamPreviewContext } from './ui/broadcast/streamPreviewContext';
import { PainterContext } from './ui/components/DisplayListView';
import { FONT_ASSETS } from './ui/fonts';
import { ServicesContext } from './ui/servicesContext';

const routes = require.context('./routes');

interface AppProps {
  services: Services;
  /** Shows what the injected stream publisher encodes. */
  StreamPreview: ComponentType;
}

export function App({ services, StreamPreview }: AppProps): ReactNode {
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
        <StreamPreviewContext value={StreamPreview}>
          <ExpoRoot context={routes} />
        </StreamPreviewContext>
      </PainterContext>
    </ServicesContext>
  );
}
