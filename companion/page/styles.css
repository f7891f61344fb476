/* The color variables are the app's palette, which main.tsx sets. */
@import './controls.css';
@import './player/player.css';

@font-face {
  font-family: TracksideText;
  src: url('@expo-google-fonts/roboto-condensed/500Medium/RobotoCondensed_500Medium.ttf');
}
@font-face {
  font-family: TracksideGauge;
  src: url('@expo-google-fonts/roboto-condensed/700Bold/RobotoCondensed_700Bold.ttf');
}
@font-face {
  font-family: TracksideTitle;
  src: url('@expo-google-fonts/roboto-condensed/800ExtraBold_Italic/RobotoCondensed_800ExtraBold_Italic.ttf');
}

* {
  box-sizing: border-box;
  scrollbar-color: var(--rule) transparent;
}
body {
  display: flex;
  flex-direction: column;
  height: 100vh;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    17px/1.3 TracksideText,
    sans-serif;
  font-synthesis: none;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
ol {
  margin: 0;
}
h1,
h2 {
  font:
    26px TracksideTitle,
    sans-serif;
}
h3,
strong {
  font-family: TracksideGauge, sans-serif;
}
header {
  display: flex;
  align-items: center;
  gap: 24px;
  flex-wrap: wrap;
  padding: 6px 24px;
  border-bottom: 1px solid var(--rule);
}

.secondary {
  color: var(--secondaryText);
}
.warning {
  color: var(--warning);
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.wrapping {
  flex-wrap: wrap;
}
.fill {
  flex: 1;
  min-width: 0;
}
.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
}
.debrief {
  column-gap: 32px;
}

.welcome {
  display: grid;
  gap: 24px;
  width: min(100%, 680px);
  margin: auto;
  padding: 24px;
  h2 {
    font-size: 44px;
  }
  ol {
    padding: 0;
    border-top: 1px solid var(--rule);
    counter-reset: step;
  }
  li {
    display: flex;
    align-items: center;
    gap: 24px;
    padding: 16px 0;
    border-bottom: 1px solid var(--rule);
    font-size: 20px;
  }
  li::before {
    flex: none;
    counter-increment: step;
    content: counter(step);
    font: 36px TracksideTitle;
  }
}

.workspace {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 420px;
  min-height: 0;
  > * {
    overflow-y: auto;
  }
  main {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    grid-auto-rows: max-content;
    gap: 8px;
    padding: 0 24px 16px;
    /* A focused control scrolls clear of the sticky video. */
    scroll-padding-top: calc(48vh + 80px);
    .entry {
      padding: 6px 0;
    }
  }
  aside {
    border-left: 1px solid var(--rule);
  }
}
.day {
  gap: 16px;
  width: min(100%, 900px);
}
.reference {
  color: var(--reference);
}
.plot,
.map {
  display: block;
  width: 100%;
  height: 72px;
  background: var(--surface);
}
.map {
  height: 240px;
  cursor: crosshair;
}
.charts {
  position: relative;
  canvas {
    position: absolute;
    top: 0;
    right: 0;
    width: calc(100% - 130px);
    height: 100%;
    cursor: col-resize;
  }
}
.lanes {
  display: flex;
  flex-direction: column;
  height: 100%;
  p {
    min-height: 0;
    border-top: 1px solid var(--rule);
  }
  span {
    display: block;
    font-size: 14px;
  }
}
.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 16px;
  border-top: 1px solid var(--rule);
  &:first-child {
    border-top: 0;
  }
  > .row > h2 {
    font-size: 20px;
  }
}

dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 860px;
  height: 640px;
  padding: 24px;
  border: 2px solid var(--rule);
  border-radius: 3px;
  background: var(--background);
  color: inherit;
  &::backdrop {
    background: #000c;
  }
}
.browser {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) minmax(0, 4fr);
  min-height: 0;
  border-block: 1px solid var(--rule);
  > * {
    overflow-y: auto;
  }
  nav {
    border-right: 1px solid var(--rule);
  }
  p {
    padding: 12px;
  }
}

@media (width < 860px), (height < 520px) {
  body {
    height: auto;
  }
  .workspace {
    display: block;
  }
  .workspace aside {
    border-top: 1px solid var(--rule);
    border-left: 0;
  }
  .screen {
    position: static;
  }
  .stage {
    height: min(56vw, 70vh);
  }
}
