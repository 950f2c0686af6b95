import { startServers } from './servers';
import { probePort } from '../../scripts/ports';

export default async function startTestServers(): ReturnType<typeof startServers> {
  return startServers({ apiPort: await probePort() });
}
