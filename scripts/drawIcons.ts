import { chromium } from '@playwright/test';
import { chromiumOptions } from '../e2e/support/chromium';
import { MARK_CANDLES, MARK_LINE, MARK_SIZE } from '../src/components/brand/markShapes';
import { hues } from '../src/theme/hues';

interface Icon {
  path: string;
  pixels: number;
  /** How much of the icon's width the mark takes. */
  share: number;
  ground?: 'square' | 'rounded';
  candleColor?: string;
}

const ICONS: Icon[] = [
  { path: 'assets/icon.png', pixels: 1024, share: 0.72, ground: 'square' },
  // Launchers may crop these two to a small circle.
  { path: 'assets/adaptive-icon.png', pixels: 1024, share: 0.5 },
  { path: 'public/icons/maskable.png', pixels: 512, share: 0.62, ground: 'square' },
  { path: 'assets/splash.png', pixels: 1024, share: 0.75 },
  { path: 'assets/notification-icon.png', pixels: 96, share: 1, candleColor: hues.white },
  { path: 'assets/favicon.png', pixels: 96, share: 0.88, ground: 'rounded' },
  { path: 'public/icons/192.png', pixels: 192, share: 0.72, ground: 'rounded' },
  { path: 'public/icons/512.png', pixels: 512, share: 0.72, ground: 'rounded' },
  { path: 'public/icons/apple-touch.png', pixels: 180, share: 0.72, ground: 'square' },
];

const rect = (shape: Record<string, number>, fill: string) =>
  `<rect fill="${fill}" ${Object.entries(shape)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ')}/>`;

function svgOf({ share, ground, candleColor = hues.sky.bright }: Icon): string {
  const side = MARK_SIZE / share;
  const corner = (MARK_SIZE - side) / 2;
  const tile = {
    x: corner,
    y: corner,
    width: side,
    height: side,
    rx: ground === 'rounded' ? side * 0.22 : 0,
  };
  return `<svg viewBox="${corner} ${corner} ${side} ${side}" style="position: fixed; inset: 0">
    ${ground ? rect(tile, hues.night[850]) : ''}
    ${MARK_CANDLES.map((shape) => rect(shape, candleColor)).join('')}
    ${rect(MARK_LINE, hues.white)}
  </svg>`;
}

async function drawIcons() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.pixels, height: icon.pixels });
    await page.setContent(svgOf(icon));
    await page.screenshot({ path: icon.path, omitBackground: icon.ground !== 'square' });
  }
  await browser.close();
}

void drawIcons();
