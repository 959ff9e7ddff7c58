// Redraws the icon and the splash marks: `node app/assets/draw.mjs`, with CHROMIUM set to its path.
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

/** A map pin with a dumbbell cut out of it. */
const mark = (ink, scale) => `
  <mask id="cut">
    <rect x="-50" y="-50" width="100" height="100" fill="white" />
    <g stroke="black" stroke-linecap="round">
      <path d="M-9 -7H9" stroke-width="3.5" />
      <path d="M-9 -15V1M9 -15V1" stroke-width="5" />
      <path d="M-15 -11V-3M15 -11V-3" stroke-width="4" />
    </g>
  </mask>
  <path transform="scale(${scale})" mask="url(#cut)" fill="${ink}"
    d="M0 33C-9 23 -25 10 -25 -7A25 25 0 1 1 25 -7C25 10 9 23 0 33Z" />`;

const PICTURES = {
  'icon.png': `<rect x="-50" y="-50" width="100" height="100" />${mark('white', 1)}`,
  'mark-white.png': mark('white', 0.8),
  'mark-black.png': mark('black', 0.8),
};

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, shapes] of Object.entries(PICTURES)) {
  await page.setContent(`<body style="margin:0"><svg viewBox="-50 -50 100 100">${shapes}</svg>`);
  const path = fileURLToPath(new URL(name, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
