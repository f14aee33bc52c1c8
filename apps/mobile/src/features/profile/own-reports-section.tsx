import type { Incident } from '@traffic/core/api/incident';
import { reportEndpoints } from '@traffic/core/api/reports';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { NextPageButton, QueryStatus } from '../../ui/query-status';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useEndpointPages } from '../community/use-endpoint';
import { OwnReportActions } from '../report/own-report-actions';
import { ReportHeading } from '../report/report-heading';
import { translations } from './translations';

/** Keeps the sections below the list within reach. */
const COLLAPSED_REPORT_COUNT = 3;

function OwnReport({ report }: { report: Incident }): ReactNode {
  const t = useTranslations(translations);
  const { status, thankCount, text } = report;
  return (
    <View style={styles.report} testID="own-report">
      <ReportHeading
        incident={report}
        badge={<Badge label={t(status)} tone={status === 'active' ? 'warning' : 'neutral'} />}
        detail={thankCount > 0 ? t('thankCount', { count: thankCount }) : null}
      />
      {text !== '' && <Text>{text}</Text>}
      <OwnReportActions incident={report} />
    </View>
  );
}

export function OwnReportsSection(): ReactNode {
  const t = useTranslations(translations);
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useEndpointPages(reportEndpoints.listOwnReports);
  const reports = query.data?.pages.flatMap((page) => page.reports);
  const isCollapsed = !isExpanded && (reports?.length ?? 0) > COLLAPSED_REPORT_COUNT;
  return (
    <Section title={t('reportsTitle')} variant="plain">
      <QueryStatus query={query} />
      {reports && (
        <Section>
          {reports.length === 0 && <Row title={t('noReports')} description={t('noReportsHint')} />}
          {reports.slice(0, isCollapsed ? COLLAPSED_REPORT_COUNT : undefined).map((report) => (
            <OwnReport key={report.id} report={report} />
          ))}
          {isCollapsed && (
            <Button label={t('showAll')} variant="link" onPress={() => setIsExpanded(true)} />
          )}
        </Section>
      )}
      {!isCollapsed && <NextPageButton query={query} />}
    </Section>
  );
}

const styles = StyleSheet.create({ report: { gap: SPACING.md, padding: SPACING.lg } });
