import { useState, type ReactNode } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { SegmentedControl } from '../../ui/segmented-control';
import {
  AuditLog,
  HiddenReportList,
  LIST_NAMES,
  SuspendedAccountList,
  type ListName,
} from './moderation-lists';
import { ModeratorScreen } from './moderator-screen';
import { translations } from './translations';

const LISTS = { hidden: HiddenReportList, suspended: SuspendedAccountList, log: AuditLog };

export function ModerationScreen(): ReactNode {
  const t = useTranslations(translations);
  const [listName, setListName] = useState<ListName>('hidden');
  const List = LISTS[listName];
  return (
    <ModeratorScreen title={t('title')}>
      <SegmentedControl
        label={t('title')}
        options={LIST_NAMES.map((value) => ({ value, label: t(value) }))}
        value={listName}
        onChange={setListName}
        testID="moderation-list"
      />
      <List />
    </ModeratorScreen>
  );
}
