import { os } from './os';

const real = { setTimeout, setInterval, clearTimeout, clearInterval };
const realNow = Date.now;

/** Puts JavaScript's timers on the phone's clock, with a switch that freezes them. */
export function installTimers() {
  const cancels = new Map<number, () => void>();
  let overdue: (() => void)[] | null = null;
  let lastId = 0;

  const starter =
    (repeats: boolean) =>
    (run: () => void, delayMs = 0) => {
      const id = ++lastId;
      const arm = () => cancels.set(id, os.time.setTimer(delayMs, fire));
      function fire() {
        if (overdue) return void overdue.push(fire);
        if (!cancels.delete(id)) return;
        if (repeats) arm();
        run();
      }
      arm();
      return id;
    };

  function clear(id: number) {
    cancels.get(id)?.();
    cancels.delete(id);
  }

  Date.now = os.time.now;
  Object.assign(globalThis, {
    setTimeout: starter(false),
    setInterval: starter(true),
    clearTimeout: clear,
    clearInterval: clear,
  });

  return {
    freeze: () => void (overdue ??= []),
    thaw() {
      const due = overdue;
      overdue = null;
      due?.forEach((fire) => fire());
    },
    uninstall() {
      Date.now = realNow;
      Object.assign(globalThis, real);
    },
  };
}
