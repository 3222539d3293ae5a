import { chromium } from "playwright-core";

import { findChromium } from "./chromium";

/** Draws assets/images. Run it with `npm run icons` after changing the mark. */

const sage = "#4A7C59";
const lime = "#B5DE8F";

/** A wristband, its chip and the chip's waves, about the middle of a square of 100. */
function mark(scale: number, chip_colour: string): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"
       fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round">
      <circle cx="37" cy="50" r="19.5" />
      <rect x="47.5" y="37.5" width="16" height="25" rx="6" fill="${chip_colour}" stroke="none" />
      <path d="M70 39.5 A19 19 0 0 1 70 60.5 M78.5 33 A31 31 0 0 1 78.5 67" stroke="${chip_colour}" stroke-width="5.5" />
    </g>`;
}

function ground(corner_radius: number): string {
  return `<rect width="100" height="100" rx="${corner_radius}" fill="${sage}" />`;
}

const images = [
  { name: "icon", size_px: 1024, shapes: ground(0) + mark(0.95, lime) },
  // Android's launchers crop to the middle 61%.
  { name: "adaptive-icon", size_px: 1024, shapes: mark(0.68, lime) },
  { name: "monochrome-icon", size_px: 1024, shapes: mark(0.68, "#fff") },
  { name: "splash", size_px: 512, shapes: ground(24) + mark(0.95, lime) },
  { name: "favicon", size_px: 64, shapes: ground(24) + mark(1.1, lime) },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const { name, size_px, shapes } of images) {
      await page.setViewportSize({ width: size_px, height: size_px });
      await page.setContent(`<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${shapes}</svg>`);
      await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
