/** A Clock whose timers run only in `advance`. */
export function createManualClock(startTime = Date.now()) {
  let now = new Date(startTime).getTime();
  const timers = new Set();
  return {
    now: () => now,
    schedule(task, delayMs) {
      const timer = { task, dueAt: now + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Changes the time without running any timer. */
    setTime(time) {
      now = new Date(time).getTime();
    },
    advance(durationMs) {
      now += durationMs;
      for (const timer of [...timers]) if (timer.dueAt <= now && timers.delete(timer)) timer.task();
    },
  };
}
