import { PALETTES } from './look';

const { light, dark } = PALETTES;

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  [light, [light.page, light.card, light.grey, dark.text]],
  [dark, [dark.page, dark.card, dark.grey, dark.ink, light.ink]],
])('text keeps a contrast of 4.5 on every surface of its palette (%#)', (palette, surfaces) => {
  const ratios = [palette.text, palette.muted, palette.danger].flatMap((text) =>
    surfaces.map((surface) => contrast(text, surface)),
  );
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
