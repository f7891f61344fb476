import { createRoot } from 'react-dom/client';

import { PALETTE } from '../../src/core/graphics/palette';
import { FONT_FAMILY } from '../canvas/canvasPainter';
import { App } from './App';
import { pollServer } from './client';

let firstClick: { control: Element | null; text?: string } = { control: null };

/**
 * The second click of a double click is dropped when another control has moved under the pointer. A clicked control is
 * blurred, so that Space plays the video and does not press it again.
 */
function handlePointerClick(event: MouseEvent): void {
  if (event.detail === 0) return;
  const control = (event.target as Element).closest<HTMLElement>('button, summary, a, [type=checkbox], [type=radio]');
  if (event.detail === 1) firstClick = { control, text: control?.textContent };
  if (control !== null && (control !== firstClick.control || control.textContent !== firstClick.text)) {
    event.preventDefault();
    event.stopPropagation();
  }
  if (control?.closest('dialog') === null) control.blur();
}

for (const [name, color] of Object.entries(PALETTE)) document.documentElement.style.setProperty(`--${name}`, color);
window.addEventListener('click', handlePointerClick, { capture: true });
void pollServer();
// A canvas does not repaint when its font arrives.
await document.fonts.load(`1px ${FONT_FAMILY}`);
createRoot(document.body).render(<App />);
