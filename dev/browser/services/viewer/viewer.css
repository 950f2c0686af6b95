.web-viewer {
  flex: 1;
  border: 0;
  background: Canvas;
}

.pdf-viewer {
  position: absolute;
  inset: 0;
  overflow: auto;
}

.pdf-viewer section {
  box-sizing: border-box;
  padding: 0 12px 12px;
}

/* Lets the last page scroll to the top. */
.pdf-viewer section:last-child {
  min-height: 100%;
}

.pdf-viewer.zoomed section {
  width: 200%;
}

.pdf-page {
  overflow: hidden;
  border-radius: 4px;
  background: white;
  box-shadow: 0 1px 4px rgb(0 0 0 / 14%);
}

.pdf-page canvas {
  display: block;
  width: 100%;
}
