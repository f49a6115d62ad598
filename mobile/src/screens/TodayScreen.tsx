import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LatestNight } from '../components/LatestNight';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { Text } from '../components/Text';
import { useSummary } from '../stores/patients';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSummary('me');
  return (
    <Screen kind="tab" title={t('tabs.today')}>
      <Loaded query={query}>
        {(summary) => <LatestNight summary={summary} fetchedAt={query.dataUpdatedAt} />}
      </Loaded>
      <Text variant="row" color="muted">
        {t('night.notAnAlarm')}
      </Text>
    </Screen>
  );
}
