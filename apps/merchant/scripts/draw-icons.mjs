// Draws the app's icons: an order ticket with a torn edge. Run `node scripts/draw-icons.mjs`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const AMBER = '#ffa826';
const INK = '#12100c';

const teeth = 'l-40 44l-40-44'.repeat(6);
const outline = `M272 250a48 48 0 0 1 48-48h384a48 48 0 0 1 48 48v530${teeth}z`;

/** The print is cut out of the ticket, so that the one-colour icons keep it. */
function ticket(color, scale) {
  return `
    <mask id="print">
      <path d="${outline}" fill="#fff"/>
      <g stroke="#000" stroke-linecap="round" stroke-linejoin="round" fill="none">
        <path d="M352 312h190M352 404h110M640 404h32" stroke-width="40"/>
        <path d="M520 404h70" stroke-width="16" stroke-dasharray="0 32"/>
        <path d="M300 496h430" stroke-width="12" stroke-dasharray="26 31"/>
        <path d="M422 640l62 62l120-122" stroke-width="50"/>
      </g>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <rect width="1024" height="1024" fill="${color}" mask="url(#print)"/>
    </g>`;
}

const ground = (corner) => `<rect width="1024" height="1024" rx="${corner}" fill="${AMBER}"/>`;

const pictures = [
  { name: 'icon', pixels: 1024, drawing: ground(0) + ticket(INK, 1) },
  // Android crops an adaptive icon to the middle 61%.
  { name: 'adaptive-icon', pixels: 1024, drawing: ticket(INK, 0.72) },
  { name: 'notification-icon', pixels: 96, drawing: ticket('#fff', 1.45) },
  { name: 'splash', pixels: 512, drawing: ground(512) + ticket(INK, 0.95) },
  { name: 'favicon', pixels: 96, drawing: ground(220) + ticket(INK, 1.2) },
];

for (const { name, pixels, drawing } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`;
  const file = fileURLToPath(new URL(`../assets/images/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).resize(pixels).png({ palette: true }).toFile(file);
}
