import type { ShareSheet } from './share-sheet';

export function createBrowserShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      if (typeof navigator.share !== 'function') {
        await navigator.clipboard.writeText(text);
        return 'copied';
      }
      await navigator.share({ text }).catch((error: unknown) => {
        const isCancelled = error instanceof DOMException && error.name === 'AbortError';
        if (!isCancelled) throw error;
      });
      return 'presented';
    },
  };
}
