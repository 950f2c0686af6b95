/** Passkeys are bound to the host name of the server's public URL. */
export function buildServerUrl(path: string): string {
  const url = new URL(path, process.env.E2E_API_URL);
  url.hostname = 'localhost';
  return url.href;
}
