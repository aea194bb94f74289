// Renders the app's icons and splash images into assets/. Run it with `node scripts/renderIcons.js`.
const path = require("node:path");
const { chromium } = require("@playwright/test");
const { findChromium } = require("./findChromium");

const IMAGES = [
  { name: "icon", size: 1024, scale: 1, color: "#FFFFFF", background: "#0F766E", cornerRadius: 0 },
  // Android shows only the middle two thirds of an adaptive icon.
  { name: "adaptive-icon", size: 1024, scale: 0.68, color: "#FFFFFF" },
  { name: "notification-icon", size: 96, scale: 1.2, color: "#FFFFFF" },
  { name: "splash", size: 512, scale: 1, color: "#FFFFFF", background: "#0F766E", cornerRadius: 28 },
  { name: "splash-dark", size: 512, scale: 1, color: "#05231F", background: "#5ED3C1", cornerRadius: 28 },
];

function createLogoSvg({ size, scale, color, background = "none", cornerRadius = 0 }) {
  return `<svg width="${size}" height="${size}" viewBox="-50 -50 100 100" style="display: block">
    <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${background}" />
    <g transform="scale(${scale})" fill="${color}">
      <g fill="none" stroke="${color}" stroke-width="6" stroke-linecap="round">
        <circle r="34" opacity="0.22" />
        <path d="M0 -34A34 34 0 1 1 -34 0" />
      </g>
      <ellipse rx="4" ry="5.4" transform="translate(-14.5 -2.5) rotate(-28)" />
      <ellipse rx="4.4" ry="6.2" transform="translate(-5.8 -11.5) rotate(-10)" />
      <ellipse rx="4.4" ry="6.2" transform="translate(5.8 -11.5) rotate(10)" />
      <ellipse rx="4" ry="5.4" transform="translate(14.5 -2.5) rotate(28)" />
      <path d="M0 -2.5C4.5 -2.5 6 1.5 9 4.5S13.5 12 10.5 15S4 15 0 15S-7.5 18 -10.5 15S-12 7.5 -9 4.5S-4.5 -2.5 0 -2.5Z" />
    </g>
  </svg>`;
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(`<body style="margin: 0">${createLogoSvg(image)}</body>`);
    await page.screenshot({
      path: path.join(__dirname, "../assets", `${image.name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
