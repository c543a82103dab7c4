const DEVELOPMENT_API_PORT = 8000;

interface ApiUrlSources {
  configuredUrl: string | undefined;
  /** The `host:port` of the Expo development server. */
  expoHostUri: string | undefined;
  isDevelopment: boolean;
}

export function resolveApiUrl({ configuredUrl, expoHostUri, isDevelopment }: ApiUrlSources): string {
  const url = configuredUrl?.replace(/\/+$/, '');
  if (isDevelopment) {
    return url || `http://${new URL(`http://${expoHostUri ?? 'localhost'}`).hostname}:${DEVELOPMENT_API_PORT}`;
  }
  if (!url?.startsWith('https://')) {
    throw new Error(`a release build requires an https:// URL, but EXPO_PUBLIC_API_URL=${configuredUrl}`);
  }
  return url;
}
