// Runs the Expo CLI on the dev project, offline, with the WebAssembly files that the fakes load.
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { Command } from 'commander';
import { execaNode } from 'execa';

import { runCommand } from '../companion/commandLine';

const require = createRequire(import.meta.url);

const WASM_MODULES = ['canvaskit-wasm/bin/full/canvaskit.wasm', 'sql.js/dist/sql-wasm-browser.wasm'];

// EXPO_UNSTABLE_HEADLESS turns off the desktop DevTools shell and the Bonjour announcement.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const MAX_WORKER_COUNT = 6;

async function runExpo(expoArguments: string[], environment: Record<string, string> = {}): Promise<void> {
  for (const wasmModule of WASM_MODULES) {
    cpSync(require.resolve(wasmModule), path.join(import.meta.dirname, 'public', path.basename(wasmModule)));
  }
  // Metro's default is one worker on two cores.
  const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
  await execaNode(require.resolve('expo/bin/cli'), [...expoArguments, '--max-workers', String(workerCount)], {
    cwd: import.meta.dirname,
    env: { ...EXPO_ENVIRONMENT, ...environment },
    // "localhost" then binds 127.0.0.1, which every client reaches.
    nodeOptions: ['--dns-result-order=ipv4first'],
    ipc: false,
    stdio: 'inherit',
  });
}

function startServer(): Promise<void> {
  const port = process.env.PORT ?? '8081';
  const hasDisplay = process.platform !== 'linux' || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);
  console.log(`Trackside: http://localhost:${port}`);
  return runExpo(
    ['start', '--web', '--localhost', '--port', port],
    hasDisplay && process.stdout.isTTY ? {} : { BROWSER: 'none' },
  );
}

runCommand(
  new Command('dev')
    .description('Serves the app with fakes on loopback, on port PORT or 8081.')
    .option('--export', 'write a static build to dev/dist instead')
    .action((options: { export?: boolean }) =>
      options.export ? runExpo(['export', '--platform', 'web', '--no-minify']) : startServer(),
    ),
);
