import { createRoot } from 'react-dom/client';

import { PALETTE } from '../../src/core/graphics/palette';
import { FONT_FAMILY } from '../canvas/canvasPainter';
import { App } from './App';
import { connectToServer } from './client';

for (const [name, color] of Object.entries(PALETTE)) document.documentElement.style.setProperty(`--${name}`, color);
connectToServer();
// A canvas does not repaint when its font arrives.
await document.fonts.load(`1px ${FONT_FAMILY}`);
createRoot(document.body).render(<App />);
