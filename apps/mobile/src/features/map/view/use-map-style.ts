import { SECOND_MS } from '@traffic/core/time/clock';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useApplication } from '../../../application/application-provider';
import { useTheme } from '../../../ui/theme';

const RETRY_DELAY_MS = 30 * SECOND_MS;

interface BlankStyle {
  version: 8;
  sources: Record<string, never>;
  layers: { id: string; type: 'background'; paint: { 'background-color': string } }[];
}

/**
 * Returns the theme's style URL. MapLibre draws no overlay without a style, so after
 * `handleLoadFailure` it returns a blank style until the next attempt.
 */
export function useMapStyle(): { mapStyle: string | BlankStyle; handleLoadFailure: () => void } {
  const { name, colors } = useTheme();
  const styleUrl = useApplication().configuration.baseMapStyleUrls[name];
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  useEffect(() => {
    if (failedUrl === null) return;
    const timer = setTimeout(() => setFailedUrl(null), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failedUrl]);

  const blankStyle = useMemo<BlankStyle>(
    () => ({
      version: 8,
      sources: {},
      layers: [
        { id: 'blank', type: 'background', paint: { 'background-color': colors.background } },
      ],
    }),
    [colors],
  );
  return {
    mapStyle: failedUrl === styleUrl ? blankStyle : styleUrl,
    handleLoadFailure: useCallback(() => setFailedUrl(styleUrl), [styleUrl]),
  };
}
