:root {
  --system-font: -apple-system, BlinkMacSystemFont, 'Inter Variable', sans-serif;
  color-scheme: light dark;
}

/* Inter stands in for the phone's system font. Icons and code set their font inline. */
body :is([dir], input, textarea):not([class*='r-fontFamily']) {
  font-family: var(--system-font);
  -webkit-font-smoothing: antialiased;
}

[role='tab'] [style*='system-ui'] {
  font-family: var(--system-font) !important;
}

#root {
  position: relative;
  overflow: hidden;
}

#root * {
  scrollbar-width: none;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* Chromium ignores a word joiner in front of an inline block. */
[data-testid='citation-marker'] {
  white-space: nowrap !important;
}

.long-press-target {
  display: flex;
  flex-direction: column;
}

/* A wide window shows the app at the size of a phone. */
@media (min-width: 520px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #dfdfe6;
  }

  body > #root {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 28px;
    box-shadow: 0 12px 48px rgb(0 0 0 / 20%);
  }

  @media (prefers-color-scheme: dark) {
    body {
      background: #232326;
    }
  }
}
