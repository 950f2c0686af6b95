.question {
  font-size: clamp(1.375rem, 4vw, 1.875rem);
  line-height: 1.25;
  white-space: pre-line;
}

.question-long {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.45;
  letter-spacing: 0;
}

.origin {
  display: flex;
  gap: 6px;
}

:is(.origin, .source) .icon {
  width: 18px;
  height: 18px;
  color: var(--accent);
  vertical-align: -3px;
}

.marker {
  display: inline-block;
  flex: none;
  min-width: 22px;
  padding: 0 5px;
  border-radius: 11px;
  background: var(--accent-container);
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 22px;
  text-align: center;
  vertical-align: 1px;
}

/* A line can always break in front of an inline block. */
.markdown .marker {
  display: inline;
  margin-right: 1px;
  padding: 3px 7px;
}

.markdown :is(p, th, td) {
  white-space: pre-line;
}

.markdown :is(h2, h3, h4, h5, h6) {
  margin-bottom: -6px;
}

.markdown :is(h3, h4, h5, h6) {
  font-size: 1.0625rem;
}

.markdown :is(ul, ol) {
  padding-left: 1.6em;
}

.markdown :is(li + li, li > * + *, blockquote > * + *) {
  margin-top: 6px;
}

.markdown blockquote {
  padding-left: 14px;
  border-left: 3px solid var(--border);
  color: var(--muted-foreground);
}

.markdown hr {
  border: 0;
  border-top: 1px solid var(--border);
}

.markdown :is(code, pre) {
  padding: 2px 5px;
  border-radius: 6px;
  background: var(--control-fill);
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-size: 0.875em;
}

.markdown pre {
  overflow-x: auto;
  padding: 14px 16px;
  border-radius: 16px;
}

/* A shadow marks hidden columns. The first layer scrolls along and covers it at the end. */
.table-container {
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 16px;
  background:
    linear-gradient(to left, var(--surface) 50%, transparent) right / 48px 100% no-repeat local,
    linear-gradient(to left, rgb(128 128 136 / 35%), transparent) right / 20px 100% no-repeat;
}

.markdown table {
  width: max-content;
  min-width: 100%;
  max-width: 48rem;
  border-collapse: collapse;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
  overflow-wrap: normal;
}

.markdown :is(th, td) {
  padding: 10px 14px;
  vertical-align: top;
}

.markdown th {
  background: var(--control-fill);
  font-weight: 600;
}

.markdown td {
  border-top: 1px solid var(--border);
}

.align-left {
  max-width: 45vw;
  text-align: left;
  overflow-wrap: break-word;
}

.align-center {
  text-align: center;
}

.markdown .align-right {
  text-align: right;
  white-space: pre;
}

.sources-heading {
  margin: 12px 0 -4px;
}

.source {
  display: flex;
  align-items: baseline;
  gap: 12px;
  padding: 16px 20px;
}

.source:target {
  background: color-mix(in srgb, var(--accent) 5%, transparent);
}

.source strong {
  font-weight: 600;
}

.source q {
  margin-top: 6px;
  color: var(--muted-foreground);
  font-size: 0.875rem;
  white-space: pre-line;
}
