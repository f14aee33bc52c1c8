import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { useDialogs } from '../dialog';
import { translations } from './translations';

interface DiscardGuard {
  /** Calls `discardInput`, after a confirmation if there is unsaved input. */
  requestDiscard: (discardInput: () => void) => void;
  /** Lets the screen close without a question from now on. */
  releaseGuard: () => void;
}

/** Asks before the screen closes with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const t = useTranslations(translations);
  const { confirmAction } = useDialogs();
  const [isReleased, setIsReleased] = useState(false);

  function requestDiscard(discardInput: () => void): void {
    if (!hasUnsavedInput) return discardInput();
    void confirmAction({
      title: t('discardTitle'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) discardInput();
    });
  }

  const disablePrevention = usePreventRemove(hasUnsavedInput && !isReleased, ({ repeat }) =>
    requestDiscard(() => {
      setIsReleased(true);
      repeat();
    }),
  );

  return {
    requestDiscard,
    releaseGuard() {
      setIsReleased(true);
      disablePrevention();
    },
  };
}
