/** Pictures for the sample centers: plain SVG shapes, which expo-image shows on every platform. */

interface Palette {
  wall: string;
  floor: string;
  soft: string;
  mid: string;
  ink: string;
  light: string;
}

const PALETTES = {
  day: {
    wall: '#eeeeee',
    floor: '#d6d6d6',
    soft: '#dedede',
    mid: '#8e8e8e',
    ink: '#111111',
    light: '#ffffff',
  },
  night: {
    wall: '#1c1c1c',
    floor: '#101010',
    soft: '#2b2b2b',
    mid: '#777777',
    ink: '#f2f2f2',
    light: '#3b3b3b',
  },
} satisfies Record<string, Palette>;

const FLOOR = 400;

const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const line = (path: string, stroke: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const at = (x: number, y: number, ...shapes: string[]): string =>
  `<g transform="translate(${x} ${y})">${shapes.join('')}</g>`;
const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

function skyline({ light, soft, wall }: Palette): string {
  const heights = [70, 120, 90, 160, 60, 110, 140, 80, 130, 50, 100];
  return (
    box(70, 60, 660, 230, light, 6) +
    disc(620, 115, 26, soft) +
    heights.map((height, index) => box(74 + index * 60, 290 - height, 52, height, soft)).join('') +
    times(3, (index) => box(231 + index * 165, 60, 8, 230, wall))
  );
}

function lamps({ mid, ink }: Palette): string {
  return times(3, (index) =>
    at(
      160 + index * 240,
      0,
      line('M0 0V50', mid, 3),
      `<path d="M-30 76a30 28 0 0 1 60 0z" fill="${ink}"/>`,
    ),
  );
}

function kettlebell(x: number, size: number, fill: string): string {
  const handle = `M${-size * 0.55} ${-size * 1.5}v${-size * 0.5}a${size * 0.55} ${size * 0.55} 0 0 1 ${size * 1.1} 0v${size * 0.5}`;
  return at(x, FLOOR + 4, line(handle, fill, size * 0.26), disc(0, -size, size, fill));
}

const SCENES = {
  rack: (colours: Palette): string => {
    const { ink, mid, light, wall } = colours;
    const plates = (side: number): string =>
      [120, 96, 60]
        .map((height, index) =>
          box(392 + side * (140 + index * 20), 205 - height / 2, 16, height, ink, 6),
        )
        .join('');
    return (
      disc(400, 220, 175, light) +
      times(2, (post) =>
        at(
          295 + post * 194,
          0,
          box(0, 90, 16, 312, mid, 3),
          box(-24, 392, 64, 12, mid, 4),
          times(9, (hole) => disc(8, 130 + hole * 28, 3, wall)),
        ),
      ) +
      box(295, 90, 210, 12, mid, 3) +
      box(190, 201, 420, 8, ink, 4) +
      plates(-1) +
      plates(1) +
      box(360, 315, 80, 22, ink, 9) +
      line('M400 335V396M368 398H432', ink, 12) +
      kettlebell(105, 28, ink) +
      kettlebell(168, 20, mid) +
      disc(690, 358, 46, ink) +
      line('M690 330a28 28 0 1 0 .1 0', wall, 3) +
      disc(690, 358, 7, wall)
    );
  },
  treadmills: (colours: Palette): string =>
    skyline(colours) +
    times(3, (index) =>
      at(
        60 + index * 235,
        FLOOR,
        line('M172 -24L192 -150', colours.mid, 13),
        line('M186 -128H112', colours.ink, 9),
        line('M180 -150L208 -188', colours.ink, 15),
        box(0, -30, 205, 26, colours.ink, 13),
        disc(14, -17, 5, colours.wall),
        disc(191, -17, 5, colours.wall),
        box(24, -6, 20, 10, colours.mid, 2),
        box(160, -6, 20, 10, colours.mid, 2),
      ),
    ),
  dumbbells: (colours: Palette): string => {
    const { ink, mid, light, soft } = colours;
    const shelf = (y: number, smallest: number): string =>
      box(110, y, 580, 10, mid, 3) +
      times(5, (index) => {
        const height = smallest + index * 5;
        return at(
          140 + index * 108,
          y - height / 2,
          box(8, -4, 72, 8, mid),
          box(0, -height / 2, 24, height, ink, 7),
          box(64, -height / 2, 24, height, ink, 7),
        );
      });
    return (
      box(90, 105, 620, 215, light, 10) +
      line('M150 190L210 130M185 190L225 150M600 185L650 135', soft, 6) +
      lamps(colours) +
      line('M116 270V400M684 270V400', mid, 12) +
      shelf(270, 28) +
      shelf(362, 46)
    );
  },
  studio: ({ ink, mid, light, wall, soft }: Palette): string =>
    times(3, (index) =>
      at(
        110 + index * 210,
        0,
        `<path d="M0 320V150a80 80 0 0 1 160 0V320z" fill="${light}"/>`,
        line('M80 70V320M0 170H160', wall, 6),
      ),
    ) +
    box(150, 340, 380, 22, ink, 6) +
    line('M176 360V398M504 360V398', ink, 14) +
    box(250, 320, 170, 16, mid, 7) +
    box(385, 294, 20, 28, mid, 7) +
    line('M175 340L200 278H226M518 340V200', ink, 9) +
    line('M518 212L408 300', mid, 3) +
    disc(650, 348, 56, mid) +
    line('M612 330a42 42 0 0 1 30 -25', soft, 5) +
    box(58, 300, 30, 104, ink, 14) +
    box(94, 326, 30, 78, mid, 14),
  lockers: (colours: Palette): string => {
    const { ink, mid, light, wall } = colours;
    const door = (index: number): string => {
      const chosen = index === 4;
      return at(
        106 + (index % 7) * 85,
        110 + Math.floor(index / 7) * 142,
        box(0, 0, 78, 135, chosen ? ink : light, 6),
        line('M22 22H56M22 33H56', chosen ? wall : mid, 3),
        disc(63, 76, 4, chosen ? wall : ink),
      );
    };
    return (
      lamps(colours) +
      times(14, door) +
      box(200, 362, 400, 18, ink, 7) +
      line('M240 378V424M560 378V424', ink, 12) +
      times(3, (index) => box(250, 347 - index * 15, 76, 13, mid, 6)) +
      line('M480 322a24 26 0 0 1 48 0', mid, 5) +
      box(450, 318, 108, 42, mid, 18)
    );
  },
  front: ({ ink, mid, light, soft, wall }: Palette): string =>
    box(30, 150, 110, 250, soft) +
    box(650, 90, 120, 310, soft) +
    box(170, 70, 460, 330, light, 4) +
    box(170, 70, 460, 110, ink, 4) +
    at(
      400,
      125,
      box(-70, -4, 140, 8, wall, 4),
      box(-52, -30, 16, 60, wall, 5),
      box(36, -30, 16, 60, wall, 5),
      box(-70, -19, 13, 38, wall, 5),
      box(57, -19, 13, 38, wall, 5),
    ) +
    line('M200 215H315V360H200zM485 215H600V360H485zM345 400V215H455V400M400 215V400', ink, 6) +
    line('M388 295V330M412 295V330M222 275L258 239M507 275L543 239', mid, 5) +
    line('M95 400V300M705 400V320', ink, 7) +
    disc(95, 275, 48, mid) +
    disc(705, 300, 36, mid),
};

export type Scene = keyof typeof SCENES;
export type Lighting = keyof typeof PALETTES;

export const DRAWINGS_PATH = '/sample-photos';

export function drawingUrl(scene: Scene, lighting: Lighting): string {
  return `${DRAWINGS_PATH}/${scene}-${lighting}.svg`;
}

/** By file name. */
export const DRAWINGS: ReadonlyMap<string, string> = new Map(
  Object.entries(SCENES).flatMap(([scene, draw]) =>
    Object.entries(PALETTES).map(([lighting, colours]): [string, string] => [
      `${scene}-${lighting}.svg`,
      '<svg xmlns="http://www.w3.org/2000/svg" width="800" height="500" viewBox="0 0 800 500">' +
        box(0, 0, 800, 500, colours.wall) +
        box(0, FLOOR, 800, 100, colours.floor) +
        draw(colours) +
        '</svg>',
    ]),
  ),
);
