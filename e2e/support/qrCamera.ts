import { writeFileSync } from 'node:fs';
import { create } from 'qrcode';

const [WIDTH, HEIGHT] = [640, 480];
const MODULE = 8;
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];

/** Chromium's flags for a camera that shows the video file, which it reads each time it opens. */
export const cameraShowing = (file: string) => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

/** Writes a one-frame Y4M video of a QR code. */
export function filmQrCode(file: string, text: string) {
  const { modules } = create(text);
  const [left, top] = [WIDTH, HEIGHT].map((side) => (side - modules.size * MODULE) / 2);
  const light = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = 0; y < modules.size * MODULE; y++) {
    for (let x = 0; x < modules.size * MODULE; x++) {
      const dark = modules.get(Math.floor(y / MODULE), Math.floor(x / MODULE));
      if (dark) light[(top + y) * WIDTH + left + x] = BLACK;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(file, Buffer.concat([header, light, Buffer.alloc(light.length / 2, NO_COLOUR)]));
}
