const AFTER_FAULT_MS = 5000;

/** `true` after doing something, `false` with nothing to do, or the milliseconds until there will be. */
export type Step = () => Promise<boolean | number>;

/** Repeats a step, never two at once, until it finds nothing to do; then sleeps until woken. */
export function createLane(step: Step) {
  let running = false;
  let woken = false;
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function wake() {
    woken = true;
    if (running) return;
    running = true;
    while (woken && !stopped) {
      woken = false;
      clearTimeout(timer);
      const outcome = await step().catch(() => AFTER_FAULT_MS);
      if (outcome === true) woken = true;
      else if (outcome !== false && !stopped) timer = setTimeout(wake, outcome);
    }
    running = false;
  }

  return {
    wake: () => void wake(),
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
