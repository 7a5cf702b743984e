.sms-backdrop {
  position: absolute;
  inset: 0;
  background: #000000d9;
}

.sms-sheet {
  position: absolute;
  inset: calc(var(--inset-top) + 6px) 0 0;
  display: flex;
  flex-direction: column;
  padding-bottom: var(--inset-bottom);
  border-radius: 16px 16px 0 0;
  background: var(--background);
  animation: sms-sheet-enter 220ms ease-out;
}

.sms-header {
  display: grid;
  grid-template-columns: 84px 1fr 84px;
  align-items: center;
  font-size: 17px;
  text-align: center;
}

.sms-header h2 {
  grid-column: 2;
}

.sms-header button {
  height: 56px;
  color: var(--accent);
}

.sms-recipients {
  max-height: 100px;
  padding: 12px 16px;
  overflow: auto;
  border-block: 1px solid var(--border);
  color: var(--text-muted);
}

.sms-recipients span {
  color: var(--accent);
}

.sms-notice {
  margin: auto 56px;
  color: var(--text-muted);
  font-size: 13px;
  text-align: center;
}

.sms-input {
  display: flex;
  align-items: end;
  gap: 8px;
  padding: 12px;
}

.sms-input textarea {
  flex: 1;
  max-height: 260px;
  padding: 11px 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
  field-sizing: content;
  resize: none;
}

.sms-input button {
  flex: none;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: #1f9d49;
}

@keyframes sms-sheet-enter {
  from {
    transform: translateY(100%);
  }
}
