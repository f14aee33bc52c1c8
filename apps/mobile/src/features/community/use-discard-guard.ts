import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { useDialogs } from '../../ui/dialog';
import { translations } from './translations';

/** Asks before the screen closes with unsaved input. Returns a function that ends the guard. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const t = useTranslations(translations);
  const { confirmAction } = useDialogs();
  const [isReleased, setIsReleased] = useState(false);

  const disablePrevention = usePreventRemove(hasUnsavedInput && !isReleased, ({ repeat }) => {
    void confirmAction({
      title: t('discardTitle'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      setIsReleased(true);
      repeat();
    });
  });

  return () => {
    setIsReleased(true);
    disablePrevention();
  };
}
