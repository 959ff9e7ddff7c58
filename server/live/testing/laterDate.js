// Live mode has no clock to move, so a test preloads this and keeps the offset in a file.
import { readFileSync } from 'node:fs';

const realNow = Date.now;
let aheadMs = 0;
let readAt = -Infinity;

Date.now = () => {
  if (performance.now() - readAt > 10) {
    readAt = performance.now();
    aheadMs = Number(readFileSync(process.env.TEST_AHEAD_FILE, 'utf8'));
  }
  return realNow() + aheadMs;
};
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, given, target) =>
    Reflect.construct(RealDate, given.length > 0 ? given : [Date.now()], target),
});
