:root {
  --text: #26232b;
  --muted: #625d6b;
  --line: #d5d1da;
}

body {
  margin: 0;
  background: #ecebef;
}

.preview {
  box-sizing: border-box;
  display: flex;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  padding: 20px;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100%);
  overflow: clip;
  border-radius: 36px;
  box-shadow: 0 0 0 8px var(--text);
}

.status-bar {
  position: absolute;
  top: 14px;
  left: 28px;
  color: #7d7884;
  font:
    600 14px system-ui,
    sans-serif;
}

.status-bar::before {
  content: attr(data-time);
}

.launcher {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 24px;
  background: linear-gradient(#5d6f91, #c9a58a);
}

/* What a phone does natively: inputs grow with their text, and nothing shows a scroll bar. */
.phone * {
  scrollbar-width: none;
}

.phone :is(input, textarea) {
  outline: none;
}

.phone textarea {
  field-sizing: content;
}

.panel {
  align-self: center;
  width: 372px;
  max-height: 100%;
  overflow-y: auto;
  color: var(--text);
  font:
    13px/1.45 system-ui,
    sans-serif;
}

.panel h2 {
  margin: 18px 0 8px;
  color: var(--muted);
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.panel p {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.panel .hint {
  color: var(--muted);
}

.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 8px;
}

.panel :is(button, select),
.launcher > button {
  padding: 6px 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: white;
  color: var(--text);
  font:
    13px system-ui,
    sans-serif;
  cursor: pointer;
}

.notification {
  display: grid;
  gap: 6px;
  margin-bottom: 8px;
  padding: 12px 14px;
  border-radius: 16px;
  background: white;
}

@media (max-width: 859px) {
  .preview {
    padding: 0;
  }

  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }

  .panel {
    display: none;
  }
}
