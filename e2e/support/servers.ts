import { probePort } from '../../scripts/ports';
import {
  buildBrowserBundle,
  startBundler,
  startServer,
  stopProcesses,
} from '../../scripts/processes';

interface ServerOptions {
  apiPort: number;
  /** Further options of `python -m dev serve`. */
  serverArgs?: string[];
  /** Further options of `expo start`. */
  bundlerArgs?: string[];
}

/**
 * Starts the real server on a temporary database, and the browser preview on a free port.
 * With E2E_API_URL and E2E_APP_URL set, the tests use those running servers instead.
 */
export async function startServers({
  apiPort,
  serverArgs = [],
  bundlerArgs,
}: ServerOptions): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_APP_URL) return undefined;
  const previewPort = await probePort();
  const apiUrl = `http://localhost:${apiPort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  const server = startServer(['--temporary', `--port=${apiPort}`, ...serverArgs], previewUrl);
  const bundler = startBundler('browser', previewPort, apiUrl, { args: bundlerArgs });
  const stopServers = (): Promise<void> => stopProcesses([server, bundler]);
  try {
    await Promise.all([server.ready, bundler.ready.then(() => buildBrowserBundle(previewUrl))]);
  } catch (error) {
    await stopServers();
    throw error;
  }
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_APP_URL = previewUrl;
  return stopServers;
}
