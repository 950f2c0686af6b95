/** Returns `serverUrl` without a trailing slash. Throws unless it uses one of `protocols`. */
export function parseServerUrl(serverUrl: string | undefined, protocols = ['https']): string {
  if (!serverUrl || !protocols.some((protocol) => serverUrl.startsWith(`${protocol}://`))) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL=${serverUrl} must be an ${protocols.join(' or ')} URL`);
  }
  return serverUrl.replace(/\/+$/, '');
}
