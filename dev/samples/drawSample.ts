import { SCREENSHOT_SIZE, type SampleImage } from './sampleImages';

type Canvas = CanvasRenderingContext2D;
type Point = [x: number, y: number];

/** Larger than a stored photo, as a camera's image is. */
const PHOTO_SIZE = { width: 1800, height: 2400 };
const BLOSSOM_CENTERS: Point[] = [
  [640, 720],
  [1160, 740],
  [900, 580],
  [480, 1060],
  [1320, 1080],
  [900, 960],
  [690, 1260],
  [1110, 1270],
];
const PETAL_COUNT = 9;

function fillPetals(canvas: Canvas, [x, y]: Point, radius: number, color: string): void {
  canvas.fillStyle = color;
  for (let index = 0; index < PETAL_COUNT; index += 1) {
    const angle = x + (index * 2 * Math.PI) / PETAL_COUNT;
    const [petalX, petalY] = [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
    canvas.beginPath();
    canvas.ellipse(petalX, petalY, radius, radius * 0.6, angle, 0, 2 * Math.PI);
    canvas.fill();
  }
}

function drawBouquet(canvas: Canvas, colors: NonNullable<SampleImage['bouquet']>): void {
  canvas.fillStyle = colors.ground;
  canvas.fillRect(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
  Object.assign(canvas, { shadowColor: '#00000040', shadowBlur: 30 });
  fillPetals(canvas, [900, 980], 370, '#3F7D58');
  canvas.fillStyle = '#E9D3AE';
  canvas.fill(new Path2D('M330 1200H1470L980 2150H820Z'));
  for (const center of BLOSSOM_CENTERS) {
    fillPetals(canvas, center, 115, colors.petals);
    fillPetals(canvas, center, 70, colors.petals);
    fillPetals(canvas, center, 28, colors.center);
  }
}

function drawChat(canvas: Canvas, { blocks }: SampleImage['text']): void {
  canvas.fillStyle = '#E2E9F1';
  canvas.fillRect(0, 0, SCREENSHOT_SIZE.width, SCREENSHOT_SIZE.height);
  Object.assign(canvas, { font: '28px sans-serif', textBaseline: 'top' });
  for (const { frame, lines } of blocks) {
    if (!frame) continue;
    canvas.fillStyle = '#FFFFFF';
    canvas.beginPath();
    canvas.roundRect(frame.left - 20, frame.top - 20, frame.width + 40, frame.height + 36, 20);
    canvas.fill();
    canvas.fillStyle = '#111827';
    lines.forEach((line) => canvas.fillText(line.text, frame.left, line.frame?.top ?? frame.top));
  }
}

/** Returns the sample as a PNG data URI. */
export function drawSample({ bouquet, text }: SampleImage): string {
  const element = document.createElement('canvas');
  const canvas = Object.assign(element, bouquet ? PHOTO_SIZE : SCREENSHOT_SIZE).getContext('2d');
  if (!canvas) throw new Error('The browser has no 2D canvas context.');
  if (bouquet) drawBouquet(canvas, bouquet);
  else drawChat(canvas, text);
  return element.toDataURL();
}
