:root {
  --background: #fff;
  --grouped-background: #f2f2f7;
  --surface: #fff;
  --control-fill: #f2f2f7;
  --foreground: #111114;
  --muted-foreground: #66666e;
  --border: #e3e3e8;
  --accent: #d0123f;
  --on-accent: #fff;
  --accent-container: #fdecf0;
  --success: #14753c;
  --success-container: #e4f5ea;
  --warning: #8f5200;
  --warning-container: #fff2dc;
  --content-width: 40rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --grouped-background: #000;
    --surface: #1c1c1e;
    --control-fill: #252528;
    --foreground: #fff;
    --muted-foreground: #a4a4ac;
    --border: #303034;
    --accent: #ff6584;
    --on-accent: #2b000b;
    --accent-container: #3a121c;
    --success: #56d888;
    --success-container: #10301d;
    --warning: #ffbe5c;
    --warning-container: #382608;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, var(--content-width));
  justify-content: center;
  min-height: 100dvh;
  padding: 0 16px;
  background: var(--grouped-background);
  color: var(--foreground);
  font:
    1rem/1.5 -apple-system,
    Inter,
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body.wide {
  --content-width: 54rem;
}

body.narrow {
  --content-width: 28rem;
}

h1 {
  font-size: 2rem;
  line-height: 1.1875;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

a:not([class]):hover {
  text-decoration: underline;
}

button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

.page-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 76px;
}

.wordmark {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.wordmark img {
  width: 36px;
  height: 36px;
}

.page-footer {
  padding: 40px 0 12px;
  color: var(--muted-foreground);
  font-size: 0.8125rem;
  text-align: center;
}

.page-footer .icon {
  width: 16px;
  height: 16px;
  vertical-align: -3px;
}

.page-footer a {
  display: inline-block;
  padding: 13px 8px;
  color: inherit;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.stack.compact {
  gap: 8px;
}

.muted {
  color: var(--muted-foreground);
}

.caption {
  color: var(--muted-foreground);
  font-size: 0.8125rem;
  font-weight: 400;
  line-height: 1.4;
}

.centered {
  text-align: center;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.7;
}

@media (min-width: 48rem) {
  .page-header {
    min-height: 112px;
  }
}

@media (max-width: 22.5rem) {
  h1 {
    font-size: 1.625rem;
  }
}
