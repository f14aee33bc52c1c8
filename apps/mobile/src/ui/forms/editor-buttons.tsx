import type { ReactNode } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { Button } from '../button';
import { ButtonRow } from '../button-row';
import { translations } from './translations';
import { useDiscardGuard } from './use-discard-guard';

interface EditorButtonsProps {
  isDirty: boolean;
  isSaving: boolean;
  onSave: () => void;
  onCancel: () => void;
}

/** Cancel and Save for a form that is edited in place. */
export function EditorButtons(props: EditorButtonsProps): ReactNode {
  const t = useTranslations(translations);
  const { requestDiscard } = useDiscardGuard(props.isDirty);
  return (
    <ButtonRow>
      <Button
        label={t('cancel')}
        variant="secondary"
        onPress={() => requestDiscard(props.onCancel)}
      />
      <Button label={t('save')} isLoading={props.isSaving} onPress={props.onSave} />
    </ButtonRow>
  );
}
