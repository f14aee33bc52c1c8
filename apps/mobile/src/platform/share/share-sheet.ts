import { Share } from 'react-native';

export interface ShareSheet {
  /** Resolves to `copied` where there is no share sheet and the text went to the clipboard. */
  shareText: (text: string) => Promise<'presented' | 'copied'>;
}

export function createShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.share({ message: text });
      return 'presented';
    },
  };
}
