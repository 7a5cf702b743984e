.preview {
  --font-regular: Inter_400Regular, system-ui, sans-serif;
  --font-semibold: Inter_600SemiBold, system-ui, sans-serif;
  display: flex;
  flex: 1;
  min-width: 0;
  font: 15px/1.35 var(--font-regular);
}

/* The stand-ins follow the system's colour scheme, except the picker, which follows the app's. */
[data-color-scheme='light'] {
  --page: #dde3ee;
  --background: #ffffff;
  --surface: #eef2f7;
  --border: #d9e0ea;
  --text: #0f172a;
  --text-muted: #55647a;
  --accent: #2159e0;
  color-scheme: light;
}

[data-color-scheme='dark'] {
  --page: #24252c;
  --background: #141418;
  --surface: #2a2a31;
  --border: #3a3a43;
  --text: #f4f4f5;
  --text-muted: #a8a8b3;
  --accent: #8ea2ff;
  color-scheme: dark;
}

[data-color-scheme] {
  color: var(--text);
}

.preview[data-wide='true'] {
  align-items: safe center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  overflow: auto;
  background: var(--page);
}

:where(.preview-controls button, .preview-controls select) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.preview-controls button:active {
  opacity: 0.7;
}

:where(.preview-controls h2, .preview-controls h3, .preview-controls strong) {
  margin: 0;
  font: inherit;
  font-family: var(--font-semibold);
}

:where(.preview-controls p) {
  margin: 0;
}

.startup-notice {
  display: grid;
  gap: 8px;
  margin: auto;
  padding: 32px;
  text-align: center;
}

.startup-notice p {
  color: var(--text-muted);
}
