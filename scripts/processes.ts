import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';

const PYTHON_PATH = '.venv/bin/python';

export interface ManagedProcess {
  /** Rejects if the process exits first. */
  ready: Promise<unknown>;
  /** Rejects when the process exits. */
  failure: Promise<never>;
  stopProcess: () => Promise<void>;
}

interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  readyPattern: RegExp;
}

function startProcess({
  name,
  command,
  args,
  cwd,
  env,
  readyPattern,
}: ProcessOptions): ManagedProcess {
  const child = spawn(command, args, {
    cwd,
    env: { ...env, ...process.env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'exit');
  const failure = exit.then(() => Promise.reject(new Error(`The ${name} process stopped.`)));
  const readyLine = new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (line.trim()) console.log(`[${name}] ${line}`);
        if (readyPattern.test(line)) resolve(line);
      });
    }
  });
  return {
    failure,
    ready: Promise.race([readyLine, failure]),
    stopProcess: async () => {
      child.kill();
      await exit;
    },
  };
}

/** Starts the API, the workers and the fakes. `args` are options of `python -m dev serve`. */
export function startServer(args: string[], previewUrl: string): ManagedProcess {
  if (!existsSync(`server/${PYTHON_PATH}`)) {
    throw new Error(
      "The server's packages are not installed. Run:\n" +
        'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 --no-deps -r server/requirements-dev.txt',
    );
  }
  return startProcess({
    name: 'server',
    command: PYTHON_PATH,
    args: ['-m', 'dev', 'serve', ...args],
    cwd: 'server',
    env: { KASTL_APP_REDIRECT_URIS: JSON.stringify(['kastl://auth', `${previewUrl}/auth`]) },
    readyPattern: /Server is ready/,
  });
}

/** `args` are options of `expo start`. */
export function startBundler(
  entry: 'browser' | 'phone',
  port: number,
  serverUrl: string,
  { host = 'localhost', args = [] }: { host?: string; args?: string[] } = {},
): ManagedProcess {
  return startProcess({
    name: entry,
    command: 'node_modules/.bin/expo',
    args: ['start', `dev/${entry}`, `--port=${port}`, `--host=${host}`, ...args],
    env: {
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      // Lazy bundling cannot load a dynamic import from outside the project root.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Without these two, the start waits for Expo's servers and downloads the DevTools.
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    readyPattern: /Waiting on/,
  });
}

/** Builds the browser bundle, so that the first page load does not wait for it. */
export async function buildBrowserBundle(previewUrl: string): Promise<void> {
  const html = await (await fetch(previewUrl)).text();
  const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1] ?? '';
  const response = await fetch(new URL(scriptPath, previewUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`The browser bundle failed to build: ${body}`);
}

export async function stopProcesses(processes: ManagedProcess[]): Promise<void> {
  await Promise.all(processes.map((managedProcess) => managedProcess.stopProcess()));
}
