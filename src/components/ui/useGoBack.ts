import { type Href, router } from 'expo-router';

/** Returns a function that goes back, or to `fallbackHref` when a deep link left no screen to go back to. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  return () => {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  };
}
