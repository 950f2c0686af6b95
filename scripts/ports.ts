import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Binds and releases `port`. Port 0 selects a free one. Rejects if the port is in use. */
export async function probePort(port = 0, host = '127.0.0.1'): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
