import '@expo/metro-runtime';
// Installs the loader for dynamic imports.
import 'expo';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { isDesktopWindow, showDesktopPage } from './browser/desktopPage';

async function loadApp(): Promise<void> {
  document.querySelector('#root')?.append('Loading Trackside. The first build takes about a minute.');
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  // Skia's modules need CanvasKit at the moment that they are imported.
  const { startDevApp } = await import('./browser/startDevApp');
  await startDevApp();
}

if (isDesktopWindow()) showDesktopPage();
else void loadApp();
