.dev-panel {
  display: grid;
  flex: none;
  gap: 18px;
  box-sizing: border-box;
  width: 330px;
  max-height: 100%;
  padding: 20px;
  overflow: auto;
  border-radius: 24px;
  background: var(--background);
  font-size: 14px;
}

.dev-panel header,
.dev-panel section {
  display: grid;
  gap: 6px;
}

.dev-panel h2 {
  font-size: 17px;
}

.dev-panel h3 {
  color: var(--text-muted);
  font-size: 11px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.dev-panel p {
  color: var(--text-muted);
  font-size: 13px;
  overflow-wrap: anywhere;
}

.dev-panel-buttons,
.dev-panel label {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: center;
  gap: 6px;
}

.dev-panel button,
.dev-panel select {
  height: 34px;
  padding: 0 10px;
  border-radius: 10px;
  background: var(--surface);
}

.dev-panel button {
  color: var(--accent);
  font-family: var(--font-semibold);
}

.dev-panel output {
  font: 26px var(--font-semibold);
  letter-spacing: 4px;
  user-select: all;
}

/* Padding does not move the arrow of a select. */
.dev-panel select {
  border-right: 8px solid transparent;
}
