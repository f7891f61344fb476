button,
select,
input,
.option,
.field {
  min-height: 48px;
  padding: 0 12px;
  border: 2px solid var(--rule);
  border-radius: 3px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
button,
.option {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 12px;
  min-width: 48px;
  font-family: TracksideGauge, sans-serif;
  cursor: pointer;
  &:hover {
    background: var(--surface);
  }
  &:active {
    opacity: 0.55;
  }
}
button {
  border-color: var(--text);
}
.quiet {
  border-color: var(--rule);
}
.primary:enabled,
.option:has(:checked) {
  border-color: var(--text);
  background: var(--text);
  color: var(--background);
}
button:disabled {
  border-color: var(--rule);
  color: var(--secondaryText);
  cursor: default;
}
:focus-visible,
.option:has(:focus-visible),
.field:focus-within {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

/* Its negative margin gives it a full touch target inside a line of text. */
.link {
  display: inline-flex;
  align-items: center;
  min-height: 48px;
  margin-block: -13px;
  padding: 0 6px;
  border: 0;
  color: var(--text);
  font-family: TracksideGauge, sans-serif;
  text-decoration: underline;
  &,
  &:hover {
    background: none;
  }
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}

.option {
  position: relative;
  input {
    position: absolute;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: inherit;
  }
}
.segments {
  display: flex;
  gap: 8px;
  .option {
    min-width: 72px;
  }
}
.checkboxes {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  label {
    display: flex;
    align-items: center;
    gap: 8px;
    cursor: pointer;
  }
  input {
    flex: none;
    width: 20px;
    margin: 0;
    accent-color: var(--text);
  }
}
.field {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--secondaryText);
  white-space: nowrap;
  input {
    flex: 1;
    width: 0;
    min-height: 44px;
    padding: 0;
    border: 0;
    outline: 0;
    color: var(--text);
    font-family: TracksideGauge;
    text-align: right;
    appearance: textfield;
  }
  input::-webkit-inner-spin-button {
    display: none;
  }
}

progress {
  width: 100%;
  height: 8px;
  border: 0;
  background: var(--rule);
  appearance: none;
  &::-webkit-progress-bar {
    background: var(--rule);
  }
  &::-webkit-progress-value {
    background: var(--text);
  }
  &::-moz-progress-bar {
    background: var(--text);
  }
}

.disclosure {
  summary {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 48px;
    cursor: pointer;
  }
  summary::after {
    content: '';
    width: 10px;
    height: 10px;
    margin-right: 8px;
    border: solid;
    border-width: 0 2px 2px 0;
    rotate: 45deg;
  }
  &[open] summary::after {
    rotate: 225deg;
  }
  summary strong {
    display: block;
  }
  > :not(summary) {
    margin-top: 8px;
  }
}
.entry {
  justify-content: start;
  width: 100%;
  border: 0;
  font-family: inherit;
  text-align: left;
  outline-offset: -2px;
}
.thumbnail {
  flex-direction: column;
  gap: 2px;
  padding: 0 0 2px;
  overflow: hidden;
  img {
    width: 100%;
    aspect-ratio: 16 / 9;
    background: var(--surface);
    object-fit: contain;
  }
}
