.inline-picker {
  --row-height: 44px;
  align-self: center;
  width: 100%;
  max-width: 350px;
  font: 17px var(--font-regular);
  user-select: none;
}

.date-grid-header {
  display: flex;
  align-items: center;
  gap: 2px;
  padding-left: 10px;
  font-family: var(--font-semibold);
}

.date-grid-header select {
  height: var(--row-height);
  margin-right: auto;
}

.date-grid-header option {
  background: var(--background);
}

.inline-picker button {
  width: var(--row-height);
  height: var(--row-height);
  border-radius: 50%;
}

.date-grid {
  display: grid;
  grid-template: 24px repeat(6, var(--row-height)) / repeat(7, minmax(0, 1fr));
  place-items: center;
}

.date-grid span {
  color: var(--text-muted);
  font: 12px var(--font-semibold);
  text-transform: uppercase;
}

.date-grid [aria-pressed='true'] {
  background: var(--accent);
  color: var(--background);
  font-family: var(--font-semibold);
}

.time-wheels {
  position: relative;
  display: flex;
  justify-content: center;
}

.time-wheels::before {
  content: '';
  position: absolute;
  inset: calc(2 * var(--row-height)) 0;
  border-radius: 12px;
  background: var(--surface);
}

.time-wheels [role='listbox'] {
  position: relative;
  width: 96px;
  height: var(--row-height);
  padding-block: calc(2 * var(--row-height));
  overflow-y: auto;
  outline: none;
  scroll-snap-type: y mandatory;
  mask-image: linear-gradient(transparent, black 35%, black 65%, transparent);
}

.time-wheels [role='option'] {
  border-radius: 12px;
  color: var(--text-muted);
  font-size: 21px;
  line-height: var(--row-height);
  text-align: center;
  cursor: pointer;
  scroll-snap-align: center;
}

.time-wheels [aria-selected='true'] {
  color: var(--text);
  font-family: var(--font-semibold);
}

.time-wheels :focus-visible [aria-selected='true'] {
  box-shadow: inset 0 0 0 2px var(--accent);
}
