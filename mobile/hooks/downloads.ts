export function useDownloadCleanup(): void {}
