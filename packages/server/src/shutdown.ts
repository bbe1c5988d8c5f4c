const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs `stop` once on SIGINT or SIGTERM, and exits when it has finished or timed out. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  const handleSignal = async (): Promise<void> => {
    // npm forwards the signal that the terminal has already sent to the whole process group.
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await stop();
    process.exit(0);
  };
  process.on('SIGINT', handleSignal);
  process.on('SIGTERM', handleSignal);
}
