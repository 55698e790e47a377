const TIMER_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/** Starts each test of the file at the ISO instant `now`. Only `Date` is replaced, so timers run as usual. */
export function setTestClock(now) {
  beforeEach(() => jest.useFakeTimers({ now: new Date(now), advanceTimers: true, doNotFake: TIMER_APIS }));
  afterEach(() => jest.useRealTimers());
}
