import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import type { Settings } from '@anouta/server/settings';
import { stopOnSignal } from '@anouta/server/shutdown';
import { exitOnStartupError } from '@anouta/server/startup-error';
import { startDevServer } from './server/dev-server';
import { SAMPLE_EMAILS, SAMPLE_INVITE_CODE } from './server/sample-families';

const LOOPBACK_HOST = '127.0.0.1';
const APP_PORT = 8081;
const APP_URL = `http://localhost:${APP_PORT}`;

function startExpo(host: string, apiUrl: string): ChildProcess {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const hostOption = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  return spawn(process.execPath, [expoCliPath, 'start', hostOption, '--port', String(APP_PORT)], {
    cwd: new URL('app/', import.meta.url),
    // Without a terminal, Expo does not clear the screen that holds the addresses and codes.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  });
}

function printInstructions({ host, textModel }: Settings, apiUrl: string): void {
  const cardSource = textModel
    ? `written by the model ${textModel.name}`
    : 'a stand-in fills in a fixed card; set TEXT_MODEL_URL and TEXT_MODEL to use a model';
  console.log(`
Anouta is running.
  App            ${APP_URL} (Expo Go: exp://${host}:${APP_PORT})
  API            ${apiUrl}
  Sign in as     ${SAMPLE_EMAILS.owner} or ${SAMPLE_EMAILS.member} (Premium, invite code ${SAMPLE_INVITE_CODE}),
                 ${SAMPLE_EMAILS.free} (free plan), or any new address. Codes are printed here.
  No microphone  ${APP_URL}/?hum=furusato hums that tune from catalog/tunes into the recorder
  Memory cards   ${cardSource}
`);
}

const server = await startDevServer([APP_URL, `http://${LOOPBACK_HOST}:${APP_PORT}`]).catch(
  exitOnStartupError,
);
const apiUrl = `http://${server.settings.host}:${server.settings.port}`;
const expo = startExpo(server.settings.host, apiUrl);
expo.stdout?.pipe(process.stdout);
expo.on('exit', (exitCode) => {
  if (exitCode) process.exit(exitCode);
});
process.on('exit', () => expo.kill());
stopOnSignal(server.stop);
printInstructions(server.settings, apiUrl);
