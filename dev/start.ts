// `npm run dev`: starts the server's dev entry, then Expo, and stops both when either exits.
import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import waitOn from 'wait-on';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const API_PORT = process.env.API_PORT ?? '8000';

const childProcesses: ChildProcess[] = [];
let isStopping = false;

function stopProcesses(exitCode: number): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  for (const childProcess of childProcesses) childProcess.kill('SIGINT');
}

function startProcess(command: string, args: string[], options: SpawnOptions): void {
  const childProcess = spawn(command, args, options);
  childProcesses.push(childProcess);
  childProcess.on('exit', (exitCode) => {
    childProcesses.splice(childProcesses.indexOf(childProcess), 1);
    stopProcesses(exitCode ?? 1);
    // A pending waitOn would otherwise keep this process alive.
    if (childProcesses.length === 0) process.exit();
  });
}

async function main(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    console.error("The server's packages are not installed. Run: poetry -P server install");
    process.exit(1);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopProcesses(0));

  // Detached, so that Ctrl-C reaches the server once (from stopProcesses) instead of twice.
  startProcess(PYTHON_PATH, ['-u', '-m', 'dev.start', API_PORT], {
    cwd: SERVER_DIRECTORY,
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await waitOn({ resources: [`http-get://127.0.0.1:${API_PORT}/health`] });

  // Expo alone reads the terminal, which keeps its QR code and keyboard commands working.
  startProcess(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)],
    {
      cwd: __dirname,
      env: { ...process.env, EXPO_PUBLIC_API_PORT: API_PORT },
      stdio: 'inherit',
    },
  );
}

void main();
