code {
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-size: 0.9375rem;
}

form[aria-busy] button.button:not([type]) {
  opacity: 0.6;
}

.back-button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--surface);
  color: inherit;
}

.back-button:active {
  opacity: 0.6;
}

.back-button + .wordmark {
  margin-inline: auto;
  padding-inline-end: 56px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field > :is(label, p) {
  padding-inline: 4px;
}

.field label {
  color: var(--muted-foreground);
  font-size: 0.875rem;
}

.field-control {
  position: relative;
  display: flex;
  align-items: center;
  color: var(--muted-foreground);
}

.field-control > .icon {
  position: absolute;
  left: 16px;
  pointer-events: none;
}

.field-control input {
  width: 100%;
  min-height: 52px;
  padding-inline: 48px 16px;
  border-radius: 16px;
  background: var(--control-fill);
  color: var(--foreground);
  outline-offset: -2px;
}

.field-control input:not(:last-child) {
  padding-inline-end: 52px;
}

.field-control input[aria-invalid='true'] {
  outline: 2px solid var(--warning);
}

.field-control button {
  position: absolute;
  right: 4px;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  cursor: pointer;
}

.field-control button[aria-pressed='true'] {
  color: var(--accent);
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--warning);
  font-size: 0.875rem;
}

.field-error .icon {
  width: 18px;
}

.code-input {
  font-size: 1.25rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  letter-spacing: 0.2em;
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
}

.divider::before,
.divider::after {
  flex: 1;
  border-top: 1px solid var(--border);
  content: '';
}

.link-list {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  font-size: 0.875rem;
}

.link-list a {
  padding: 12px;
}

.footnote {
  padding-inline: 16px;
}

.profile {
  padding-block: 16px;
}

.profile .tile {
  width: 52px;
  height: 52px;
  border-radius: 50%;
  font-size: 1.25rem;
  font-weight: 600;
}

.storage {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 8px;
  padding: 16px 16px 24px;
}

.storage progress {
  overflow: hidden;
  width: 100%;
  height: 10px;
  border: 0;
  border-radius: 5px;
  background: var(--border);
  appearance: none;
}

.storage ::-webkit-progress-bar {
  background: none;
}

.storage ::-webkit-progress-value {
  background: var(--accent);
}

.storage ::-moz-progress-bar {
  background: var(--accent);
}

.qr-code svg {
  width: 200px;
  height: 200px;
  border-radius: 16px;
}

.secret {
  max-width: 20ch;
  margin-inline: auto;
}

.recovery-codes {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(6.5rem, 40%), 1fr));
  gap: 12px 4px;
  padding: 20px 8px;
  border-radius: 16px;
  background: var(--control-fill);
  list-style: none;
  text-align: center;
}

@media (max-width: 22.5rem) {
  .row:has(.button, .badge) .tile {
    display: none;
  }

  .button {
    padding-inline: 12px;
  }
}
