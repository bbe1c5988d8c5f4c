import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { TEST_ENVIRONMENT } from './test-database';

const LISTENING_LINE = /"pid":(\d+).*Server listening at ([^"]+)/;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs `npm start` with no settings other than `environment`. */
export function spawnNpmStart(environment: NodeJS.ProcessEnv) {
  const npm = spawn('npm', ['start', '--silent', '--no-update-notifier'], {
    cwd: new URL('../..', import.meta.url),
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...environment },
  });
  const outputLines: string[] = [];
  const stdout = createInterface(npm.stdout).on('line', (line) => outputLines.push(line));
  createInterface(npm.stderr).on('line', (line) => outputLines.push(line));
  const exitCode: Promise<number | null> = once(npm, 'close').then(([code]) => code);
  return { npm, stdout, outputLines, exitCode };
}

/** The production server in its own process, on a loopback port. */
export async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const { npm, stdout, outputLines, exitCode } = spawnNpmStart({
    ...TEST_ENVIRONMENT,
    LOG_LEVEL: 'info',
    ...environment,
  });
  const [, pid, url] = await new Promise<RegExpExecArray>((resolve, reject) => {
    stdout.on('line', (line) => {
      const match = LISTENING_LINE.exec(line);
      if (match) resolve(match);
    });
    exitCode.then(
      (code) => reject(new Error(`npm start exited with ${code}:\n${outputLines.join('\n')}`)),
      reject,
    );
  });
  return {
    url,
    /** The server's own process, which is a child of npm's. */
    pid: Number(pid),
    outputLines,
    exitCode,
    npm,
    stop() {
      if (npm.exitCode === null && npm.signalCode === null) process.kill(Number(pid), 'SIGTERM');
      return exitCode;
    },
  };
}
