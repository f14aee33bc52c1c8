export function createFakeClock(startTime = '2026-03-02T08:00:00+08:00') {
  let timeMs = Date.parse(startTime);
  return {
    now: () => timeMs,
    advanceTime: (durationMs: number) => void (timeMs += durationMs),
    setTime: (time: string) => void (timeMs = Date.parse(time)),
  };
}
