// Live mode has no clock to move, so a test preloads this to start a process on a later date.
const aheadMs = Number(process.env.TEST_AHEAD_MS);
const realNow = Date.now;

Date.now = () => realNow() + aheadMs;
globalThis.Date = new Proxy(Date, {
  construct: (RealDate, given, target) =>
    Reflect.construct(RealDate, given.length > 0 ? given : [Date.now()], target),
});
