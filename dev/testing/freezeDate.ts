/** Stops `Date` in each test of the enclosing block, so that none spans midnight. Timers run. */
export function freezeDate() {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: [
        'cancelAnimationFrame',
        'clearImmediate',
        'clearInterval',
        'clearTimeout',
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'requestAnimationFrame',
        'setImmediate',
        'setInterval',
        'setTimeout',
      ],
    });
  });
  afterEach(() => jest.useRealTimers());
}
