.stage {
  display: grid;
  height: 48vh;
  place-items: center;
  container-type: size;
}
.frame {
  position: relative;
  width: min(100cqw, 100cqh * var(--aspect-ratio));
  aspect-ratio: var(--aspect-ratio);
  background: var(--surface);
  > * {
    position: absolute;
    width: 100%;
    height: 100%;
  }
}
.screen {
  position: sticky;
  top: 0;
  z-index: 2;
  display: grid;
  gap: 8px;
  padding-block: 12px 4px;
  background: var(--background);
}
.picture video {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.handle {
  z-index: 1;
  cursor: move;
  touch-action: none;
  &:hover {
    outline: 1px dashed var(--text);
  }
  &:hover span {
    position: absolute;
    right: -6px;
    bottom: -6px;
    width: 14px;
    height: 14px;
    background: var(--text);
    cursor: nwse-resize;
  }
}

.timeline {
  position: relative;
  flex: 1 1 200px;
  height: 48px;
  margin-inline: 8px;
  background: var(--surface);
  input {
    position: absolute;
    width: 100%;
    margin: 0;
    padding: 0;
    border: 0;
    background: none;
    appearance: none;
    cursor: pointer;
  }
  input::-webkit-slider-thumb {
    width: 4px;
    height: 48px;
    border-radius: 0;
    background: var(--text);
    appearance: none;
  }
  input::-moz-range-thumb {
    width: 4px;
    height: 48px;
    border: 0;
    border-radius: 0;
    background: var(--text);
  }
}
.lap-mark {
  position: absolute;
  overflow: hidden;
  border-inline: 1px solid var(--rule);
  color: var(--secondaryText);
  line-height: 48px;
  text-align: center;
  white-space: nowrap;
}
.clock {
  font: 22px TracksideGauge;
}

.laps {
  display: flex;
  gap: 8px;
  overflow-x: auto;
}
.lap {
  flex-direction: column;
  align-items: start;
  gap: 0;
  padding: 4px 10px;
  font: 15px TracksideText;
  text-align: left;
  outline-offset: -6px;
  strong {
    font-size: 24px;
  }
  &[aria-current='true'] {
    border-color: currentColor;
  }
  &:disabled {
    border-color: var(--surface);
  }
}
.best {
  color: var(--best);
}
