import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { logFailure } from '../../application/log-failure';
import { useTranslations } from '../../i18n/language-context';
import { translations } from './translations';

export interface ReportPhoto {
  /** The compressed photo. */
  uri: string | null;
  /** The camera is open, or its photo is being compressed. */
  isBusy: boolean;
  isCameraDenied: boolean;
  takePhoto: () => void;
  removePhoto: () => void;
}

export function useReportPhoto(): ReportPhoto {
  const t = useTranslations(translations);
  const { community, device, toasts } = useApplication();
  const { camera, photoCompressor } = community;
  const [uri, setUri] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  // The user may have changed the permission in the system's settings.
  const isForeground = useStore(device, (state) => state.isForeground);
  useEffect(() => {
    if (!isForeground) return;
    camera.isPermissionDenied().then(setIsCameraDenied, logFailure('read the camera permission'));
  }, [camera, isForeground]);

  async function takePhoto(): Promise<void> {
    setIsBusy(true);
    try {
      const photo = await camera.takePhoto();
      if (photo) setUri(await photoCompressor.compressPhoto(photo));
      else setIsCameraDenied(await camera.isPermissionDenied());
    } catch (error) {
      logFailure('take a photo')(error);
      toasts.showToast(t('photoFailed'), 'error');
    }
    setIsBusy(false);
  }

  return {
    uri,
    isBusy,
    isCameraDenied,
    takePhoto: () => void takePhoto(),
    removePhoto: () => setUri(null),
  };
}
