import { probePort } from './ports';
import {
  buildBrowserBundle,
  type ManagedProcess,
  startBundler,
  startServer,
  stopProcesses,
} from './processes';
import accounts from '../dev/accounts.json';

const processes: ManagedProcess[] = [];
let isStopping = false;

async function readPort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  return probePort(port).catch(() => {
    throw new Error(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`,
    );
  });
}

async function runDevelopment(): Promise<void> {
  const apiPort = await readPort('KASTL_API_PORT', 8000);
  const previewPort = await readPort('KASTL_PREVIEW_PORT', 8081);
  const bundlerPort = await readPort('KASTL_BUNDLER_PORT', 8082);
  // This computer's address in the local network. Setting it opens the servers to a phone.
  const lanAddress = process.env.KASTL_LAN_ADDRESS;
  const phoneHost = lanAddress ?? 'localhost';
  const apiUrl = `http://localhost:${apiPort}`;
  const previewUrl = `http://localhost:${previewPort}`;

  processes.push(
    startServer(
      [`--port=${apiPort}`, `--host=${lanAddress ? '0.0.0.0' : '127.0.0.1'}`],
      previewUrl,
    ),
  );
  const browserBundler = startBundler('browser', previewPort, apiUrl);
  processes.push(
    browserBundler,
    startBundler('phone', bundlerPort, `http://${phoneHost}:${apiPort}`, {
      host: lanAddress && 'lan',
      args: ['--dev-client'],
    }),
  );
  await Promise.all([
    ...processes.map(({ ready }) => ready),
    browserBundler.ready.then(() => buildBrowserBundle(previewUrl)),
  ]);

  console.log(`
Kastl is running. Ctrl-C stops it.

  Browser preview   ${previewUrl}
  Phone bundler     http://${phoneHost}:${bundlerPort}
  API               ${apiUrl}
  Test login        ${accounts[0]?.email} / ${accounts[0]?.password} (more in dev/accounts.json)
`);
  await Promise.race(processes.map(({ failure }) => failure));
}

async function stopDevelopment(error?: Error): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await stopProcesses(processes);
  if (error) console.error(error.message);
  process.exit(error ? 1 : 0);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void stopDevelopment());
}
runDevelopment().catch(stopDevelopment);
