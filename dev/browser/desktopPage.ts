const MIN_DESKTOP_SIZE = { width: 1100, height: 560 } as const;
const PHONE_SIZE = { shortSide: 390, longSide: 844, minLongSide: 640 } as const;
const PANEL_WIDTH = 400;

const PAGE_CSS = `
  body { display: flex; background: #24262a; color: #f2f2f2; font: 14px system-ui, sans-serif; color-scheme: dark; }
  #root { display: none; }
  main { flex: 1; display: flex; overflow: auto; }
  iframe { flex: none; margin: auto; border: 10px solid #000; border-radius: 10px; outline: 2px solid #5b5f66; background: #000;
    width: ${PHONE_SIZE.shortSide}px; height: clamp(${PHONE_SIZE.minLongSide}px, 100vh - 48px, ${PHONE_SIZE.longSide}px); }
  iframe.landscape { height: ${PHONE_SIZE.shortSide}px;
    width: clamp(${PHONE_SIZE.minLongSide}px, 100vw - ${PANEL_WIDTH + 48}px, ${PHONE_SIZE.longSide}px); }
  aside { box-sizing: border-box; width: ${PANEL_WIDTH}px; padding: 4px 20px 20px; overflow-y: auto; background: #17181b; }
  h1 { margin-bottom: 4px; font-size: 18px; }
  h1 + p { margin-bottom: 16px; }
  fieldset { display: flex; flex-wrap: wrap; gap: 8px; min-width: 0; margin: 0; padding: 8px 0 16px; border: 0; border-top: 1px solid #44474d; }
  legend { padding: 0 8px 0 0; font-weight: 600; }
  label { display: flex; align-items: center; justify-content: space-between; gap: 12px; width: 100%; white-space: nowrap; }
  p { width: 100%; margin: 0; color: #bfc3c9; }
  button, select { min-height: 30px; padding: 0 12px; font: inherit; }
  input[type='file'] { width: 94px; color: transparent; }
  button.primary { border: 0; border-radius: 3px; background: #fff; color: #000; font-weight: 600; }
`;

/**
 * A page cannot set `env(safe-area-inset-*)`, so these rules override the padding of any element that uses it, which is
 * how react-native-safe-area-context measures the insets. They also draw the camera cutout and the home indicator.
 */
const CUTOUT_CSS = `
  [style*='safe-area-inset'] { padding: 47px 0 34px !important; }
  body::before, body::after { content: ''; position: fixed; z-index: 9999; border-radius: 15px; background: #5b5f66; }
  body::before { top: 10px; left: calc(50% - 50px); width: 100px; height: 30px; }
  body::after { bottom: 8px; left: calc(50% - 65px); width: 130px; height: 5px; }
  @media (orientation: landscape) {
    [style*='safe-area-inset'] { padding: 0 47px 21px !important; }
    body::before { top: calc(50% - 50px); left: 10px; width: 30px; height: 100px; }
  }
`;

/** Called inside the frame, before the app renders. */
export function showPhoneCutout(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: CUTOUT_CSS }));
}

/** A window that is not phone-sized shows the app in a frame, which gives it a phone's viewport. */
export function isDesktopWindow(): boolean {
  return frameElement === null && innerWidth >= MIN_DESKTOP_SIZE.width && innerHeight >= MIN_DESKTOP_SIZE.height;
}

export function showDesktopPage(): void {
  const style = Object.assign(document.createElement('style'), { textContent: PAGE_CSS });
  const main = document.createElement('main');
  main.append(Object.assign(document.createElement('iframe'), { title: 'Phone', src: location.href }));
  document.body.append(style, main, Object.assign(document.createElement('aside'), { ariaLabel: 'Simulator' }));
}

/** Called inside the frame. Null when the app is alone in its window. */
export function findPanelContainer(): HTMLElement | null {
  return frameElement?.ownerDocument.querySelector('aside') ?? null;
}

export function rotatePhoneFrame(): void {
  frameElement?.classList.toggle('landscape');
}
