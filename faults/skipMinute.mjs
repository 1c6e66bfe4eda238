// Loaded into a server under test. SIGUSR2 then makes a minute pass for its leases, pauses and
// longer timers, and for the readers that it starts afterwards. Shorter timers keep real time.
const MINUTE = 60_000;
let skipped = Number(process.env.SKIPPED_MS ?? 0);

for (const clock of [Date, performance]) {
  const now = clock.now.bind(clock);
  clock.now = () => now() + skipped;
}

const longTimers = new Map();
const { setTimeout, clearTimeout } = globalThis;
globalThis.setTimeout = (run, wait, ...args) => {
  const timer = setTimeout(run, wait, ...args);
  if (wait > MINUTE / 2 && wait <= MINUTE) longTimers.set(timer, () => run(...args));
  return timer;
};
globalThis.clearTimeout = (timer) => {
  longTimers.delete(timer);
  clearTimeout(timer);
};

process.on("SIGUSR2", () => {
  process.env.SKIPPED_MS = skipped += MINUTE;
  for (const [timer, run] of [...longTimers]) {
    globalThis.clearTimeout(timer);
    run();
  }
});
