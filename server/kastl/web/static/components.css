.card {
  padding: 20px;
  border-radius: 26px;
  background: var(--surface);
}

.list {
  overflow: hidden;
  padding: 0;
  border-radius: 26px;
  background: var(--surface);
  list-style: none;
}

.list > * + * {
  border-top: 1px solid var(--border);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 64px;
  padding: 10px 16px;
  color: inherit;
  font-weight: 500;
  text-align: start;
  outline-offset: -4px;
}

.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.row > .icon:last-child {
  width: 18px;
  color: var(--muted-foreground);
}

:is(a, button).row:is(:hover, :active) {
  background: color-mix(in srgb, var(--foreground) 4%, transparent);
  cursor: pointer;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 14%, transparent);
  color: var(--accent);
}

.tile-warning {
  background: var(--warning-container);
  color: var(--warning);
}

.tile-large {
  width: 76px;
  height: 76px;
  border-radius: 22px;
}

.tile-large .icon {
  width: 38px;
  height: 38px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 24px;
  border-radius: 26px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  cursor: pointer;
}

.button-secondary {
  background: color-mix(in srgb, var(--muted-foreground) 14%, transparent);
  color: var(--foreground);
}

.button-text {
  background: none;
  color: var(--accent);
}

.button-small {
  flex: none;
  min-width: 44px;
  min-height: 44px;
  padding: 4px 12px;
  font-size: 0.875rem;
}

.button:hover {
  opacity: 0.9;
}

.button:active,
.button:disabled {
  opacity: 0.6;
}

.badge {
  flex: none;
  padding: 3px 10px;
  border-radius: 13px;
  background: var(--control-fill);
  color: var(--muted-foreground);
  font-size: 0.8125rem;
  font-weight: 600;
}

.badge-success {
  background: var(--success-container);
  color: var(--success);
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 16px;
  font-size: 0.875rem;
  line-height: 22px;
}

.notice-info {
  background: var(--control-fill);
  color: var(--muted-foreground);
}

.notice-success {
  background: var(--success-container);
  color: var(--success);
}

.notice-warning {
  background: var(--warning-container);
  color: var(--warning);
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 24px 0 8px;
  text-align: center;
  text-wrap: balance;
}

.empty-state.card {
  padding: 32px 20px;
}

.empty-state .tile {
  margin-bottom: 12px;
}

.empty-state h1 {
  font-size: 1.5rem;
}

@media (min-width: 48rem) {
  .card {
    padding: 28px;
  }
}
