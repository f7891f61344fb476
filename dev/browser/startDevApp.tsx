import { Toaster } from 'burnt/web';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { THEME } from '../../src/ui/theme';
import { BrowserStreamPreview } from '../broadcast/BrowserStreamPreview';
import { SimulatorPanel } from '../panel/SimulatorPanel';
import { findPanelContainer, showPhoneCutout } from './desktopPage';
import { createDevHost } from './devHost';

// Like a phone's toast, it does not intercept touches.
const TOAST_OPTIONS = {
  style: { fontFamily: THEME.fonts.bold, fontSize: 18, justifyContent: 'center', pointerEvents: 'none' },
} as const;

export async function startDevApp(): Promise<void> {
  const host = await createDevHost();
  // As on a phone, a double tap selects no text.
  document.body.style.userSelect = 'none';
  const panelContainer = findPanelContainer();
  if (panelContainer !== null) showPhoneCutout();
  registerRootComponent(() => (
    <>
      <App services={host.services} StreamPreview={BrowserStreamPreview} />
      <Toaster position="bottom-center" toastOptions={TOAST_OPTIONS} />
    </>
  ));
  if (panelContainer === null) return;
  // The container outlives a reload of the frame, so each load gets a new root element.
  const panelRoot = panelContainer.ownerDocument.createElement('div');
  panelContainer.replaceChildren(panelRoot);
  createRoot(panelRoot).render(<SimulatorPanel host={host} />);
}
