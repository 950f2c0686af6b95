import { createCanvasContext } from './images';
import { SAMPLE_PAGES, type SamplePage } from './samplePages';

type CanvasContext = OffscreenCanvasRenderingContext2D;

export const PHOTO_SIZE = { width: 1500, height: 2000 };
const PAGE_SIZE = { width: 1000, height: 1414 };
const PAGE_MARGIN = 100;
const TEXT_WIDTH = PAGE_SIZE.width - 2 * PAGE_MARGIN;
const LINE_HEIGHT = 42;
const ROW_HEIGHT = 64;
const INK_COLOR = '#1D1D22';
// The foreshortening of a page that is tilted away from the camera.
const TOP_WIDTH_SCALE = 0.91;
const HEIGHT_SCALE = 0.945;

function setTextStyle(context: CanvasContext, size: number, weight = 400, color = INK_COLOR): void {
  context.font = `${weight} ${size}px "Inter Variable", sans-serif`;
  context.fillStyle = color;
}

function wrapText(context: CanvasContext, text: string): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(' ')) {
    if (context.measureText(line + word).width > TEXT_WIDTH) {
      lines.push(line);
      line = '';
    }
    line += `${word} `;
  }
  return [...lines, line];
}

function drawRows(context: CanvasContext, rows: SamplePage['tableRows'], top: number): void {
  rows.forEach(([label, value], index) => {
    const rowTop = top + index * ROW_HEIGHT;
    context.fillStyle = '#BDBAB4';
    context.fillRect(PAGE_MARGIN, rowTop, TEXT_WIDTH, 2);
    setTextStyle(context, 26, index === rows.length - 1 ? 700 : 400);
    context.fillText(label, PAGE_MARGIN, rowTop + LINE_HEIGHT);
    const valueLeft = PAGE_MARGIN + TEXT_WIDTH - context.measureText(value).width;
    context.fillText(value, valueLeft, rowTop + LINE_HEIGHT);
  });
}

function drawPage(page: SamplePage): OffscreenCanvas {
  const context = createCanvasContext(PAGE_SIZE);
  context.fillStyle = '#F3F0E9';
  context.fillRect(0, 0, PAGE_SIZE.width, PAGE_SIZE.height);
  setTextStyle(context, 30, 700, page.color);
  context.fillText(page.sender, PAGE_MARGIN, 140);
  context.fillRect(PAGE_MARGIN, 170, TEXT_WIDTH, 5);
  setTextStyle(context, 50, 700);
  context.fillText(page.title, PAGE_MARGIN, 310);
  setTextStyle(context, 26);
  const lines = page.paragraphs.flatMap((paragraph) => [...wrapText(context, paragraph), '']);
  lines.forEach((line, index) => context.fillText(line, PAGE_MARGIN, 400 + index * LINE_HEIGHT));
  drawRows(context, page.tableRows, 400 + lines.length * LINE_HEIGHT);
  setTextStyle(context, 22, 400, page.color);
  context.fillText(page.footer, PAGE_MARGIN, PAGE_SIZE.height - PAGE_MARGIN);
  return context.canvas;
}

/** A canvas has only affine transforms, so each pixel row is scaled separately. */
function applyPerspective(page: OffscreenCanvas): OffscreenCanvas {
  const { width } = page;
  const height = Math.round(page.height * HEIGHT_SCALE);
  const context = createCanvasContext({ width, height });
  for (let row = 0; row < height; row++) {
    const scale = TOP_WIDTH_SCALE + ((1 - TOP_WIDTH_SCALE) * row) / height;
    const sourceRow = (page.height * row) / height / scale;
    context.drawImage(
      page,
      0,
      sourceRow,
      width,
      1,
      (width * (1 - scale)) / 2,
      row,
      width * scale,
      1,
    );
  }
  return context.canvas;
}

function drawWoodGrain(context: CanvasContext): void {
  const { width, height } = PHOTO_SIZE;
  context.fillStyle = '#7A5638';
  context.fillRect(0, 0, width, height);
  for (let x = -60; x < width + 60; x += 9) {
    const variation = Math.sin(x * x);
    const bend = 50 * Math.sin(x / 260);
    context.strokeStyle = variation > 0 ? '#3A221024' : '#C8986418';
    context.lineWidth = 1 + 7 * Math.abs(variation);
    context.beginPath();
    context.moveTo(x, 0);
    context.bezierCurveTo(
      x + bend,
      height / 3,
      x - bend,
      (2 * height) / 3,
      x + 20 * variation,
      height,
    );
    context.stroke();
  }
}

function drawVignette(context: CanvasContext, isTorchOn: boolean): void {
  const { width, height } = PHOTO_SIZE;
  const gradient = context.createRadialGradient(
    width * 0.4,
    height * 0.35,
    200,
    width / 2,
    height / 2,
    1400,
  );
  gradient.addColorStop(0, isTorchOn ? '#FFFFFF20' : '#00000000');
  gradient.addColorStop(1, isTorchOn ? '#00000020' : '#00000070');
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
}

/** Draws a sample page on a wooden table. The samples repeat as `photoIndex` grows. */
export function drawPhoto(photoIndex: number, isTorchOn: boolean): OffscreenCanvas {
  const sample = SAMPLE_PAGES[photoIndex % SAMPLE_PAGES.length] ?? SAMPLE_PAGES[0];
  const page = applyPerspective(drawPage(sample));
  const context = createCanvasContext(PHOTO_SIZE);
  drawWoodGrain(context);
  context.save();
  context.translate(PHOTO_SIZE.width / 2, PHOTO_SIZE.height * 0.46);
  context.rotate((sample.angleDegrees * Math.PI) / 180);
  context.shadowColor = '#00000070';
  context.shadowBlur = 24;
  context.shadowOffsetY = 10;
  context.drawImage(page, -page.width / 2, -page.height / 2);
  context.restore();
  drawVignette(context, isTorchOn);
  return context.canvas;
}
