// Starts a development server and Expo, and stops both when either exits or on Ctrl-C.
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const API_PORT = process.env.API_PORT ?? '8080';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const TOOLS_PORT = process.env.TOOLS_PORT ?? '8025';
const POLL_INTERVAL_MS = 200;

const { values: options } = parseArgs({
  options: { mock: { type: 'boolean' }, fresh: { type: 'boolean' }, localhost: { type: 'boolean' } },
});
const children: ChildProcess[] = [];

function findPhoneHost(): string | undefined {
  if (options.localhost) return undefined;
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

function stopChildren() {
  for (const child of children) child.kill();
}

function startChild(command: string, args: string[], env: Record<string, string> = {}): ChildProcess {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
  return child;
}

/** Expo would offer another port, which the printed addresses would not match. */
async function requireFreePort(port: string) {
  const probe = createServer().listen(Number(port), '127.0.0.1');
  await once(probe, 'listening').catch(() => {
    throw new Error(`port ${port} is in use; stop the process that holds it or set EXPO_PORT`);
  });
  probe.close();
}

/** `go run` would not pass a termination signal on to the server, so the server is built and run directly. */
async function buildServer(name: string): Promise<string> {
  console.log('Building the server…');
  const build = spawn('go', ['-C', 'server', 'build', '-o', 'bin/', `./dev/${name}`], { stdio: 'inherit' });
  const [exitCode] = await once(build, 'exit').catch(() => {
    throw new Error('go is not on PATH; install Go 1.26 or later');
  });
  if (exitCode !== 0) throw new Error(`go build of server/dev/${name} failed`);
  return `server/bin/${name}`;
}

/** Resolves to false when the server exits first; it has then printed the cause. */
async function waitUntilReady(server: ChildProcess): Promise<boolean> {
  const isRunning = () => server.exitCode === null && server.signalCode === null;
  while (isRunning()) {
    const response = await fetch(`http://127.0.0.1:${API_PORT}/readyz`).catch(() => undefined);
    await sleep(POLL_INTERVAL_MS);
    if (response?.ok) break;
  }
  return isRunning();
}

function printInstructions(phoneHost: string | undefined) {
  const phone = phoneHost ? `open exp://${phoneHost}:${EXPO_PORT} in Expo Go, on the same network` : 'not reachable';
  console.log(`
Rostra is running${options.mock ? ' against the mock server' : ''}. Ctrl-C stops it.

  Phone     ${phone}
  Preview   http://localhost:${EXPO_PORT}
  API       http://localhost:${API_PORT}
  Faults    http://127.0.0.1:${TOOLS_PORT}/faults
  Mail      ${options.mock ? 'none is sent' : `http://127.0.0.1:${TOOLS_PORT}`}
  Logins    ${Object.values(TEST_LOGINS).join('\n            ')}
  Password  ${TEST_PASSWORD}
`);
}

async function launch() {
  await requireFreePort(EXPO_PORT);
  const phoneHost = findPhoneHost();
  const serverArgs = [`-host=${phoneHost ? '0.0.0.0' : '127.0.0.1'}`, `-port=${API_PORT}`, `-tools-port=${TOOLS_PORT}`];
  if (!options.mock) {
    serverArgs.push(`-public-url=http://${phoneHost ?? 'localhost'}:${API_PORT}`, `-fresh=${options.fresh ?? false}`);
  }
  const server = startChild(await buildServer(options.mock ? 'mockserver' : 'devserver'), serverArgs);
  if (!(await waitUntilReady(server))) return;

  printInstructions(phoneHost);
  const expoArgs = ['start', '--go', `--port=${EXPO_PORT}`, phoneHost ? '--lan' : '--localhost', 'dev'];
  startChild(process.execPath, [require.resolve('expo/bin/cli'), ...expoArgs], { EXPO_PUBLIC_API_PORT: API_PORT });
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
launch().catch((error: Error) => {
  console.error(`dev: ${error.message}`);
  process.exitCode = 1;
  stopChildren();
});
