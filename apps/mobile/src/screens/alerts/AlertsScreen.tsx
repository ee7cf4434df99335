import type { Alert } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlertSummary, useAlertOrigin } from '../../components/AlertSummary.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Header } from '../../components/Header.tsx';
import { PagedList } from '../../components/PagedList.tsx';
import { Screen } from '../../components/Screen.tsx';
import { EmptyState } from '../../components/States.tsx';
import { WeatherCredit } from '../../components/WeatherCredit.tsx';
import { useService } from '../../hooks/useAccount.ts';
import { hasPassed, useAlerts, useOpenAlert } from '../../hooks/useAlerts.ts';
import { useFields } from '../../hooks/useFields.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { PushBlockedNotice } from './PushBlockedNotice.tsx';
import { styles } from './styles/alerts.styles.ts';

function AlertCard({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const openAlert = useOpenAlert();
  const origin = useAlertOrigin(alert, true);
  const { id, fieldId, title, urgency, reason, advice, readAt } = alert;
  const spoken = [title, origin, t(`common.urgency.${urgency}`), reason];
  if (!hasPassed(alert)) spoken.push(t('alerts.advice'), advice);
  if (!readAt) spoken.push(t('alerts.unread'));
  return (
    <Card
      label={spoken.join(', ')}
      onPress={() => openAlert({ alertId: id, fieldId })}
      style={styles.card}
    >
      {!readAt && <View style={styles.unreadBar} />}
      <AlertSummary alert={alert} withField />
    </Card>
  );
}

/** Says why it is quiet, which is never that the crop is out of danger. */
function NoAlerts() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: fields } = useFields();
  const { data: service } = useService();

  if (service?.weatherConnected === false) {
    return <EmptyState mood="asleep" title={t('alerts.empty')} text={t('fields.notConnected')} />;
  }
  if (fields?.length === 0) {
    return (
      <EmptyState mood="curious" title={t('alerts.empty')} text={t('alerts.needsField')}>
        <Button
          icon="add"
          label={t('diagnose.addField')}
          onPress={() => navigation.navigate('FieldForm')}
        />
      </EmptyState>
    );
  }
  const isWaiting = fields?.some(({ weatherFetchedAt }) => !weatherFetchedAt);
  const text = t(isWaiting ? 'fields.forecast.waiting' : 'alerts.emptyText');
  return <EmptyState mood="curious" title={t('alerts.empty')} text={text} />;
}

export function AlertsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.tabs.Alerts')} />} scroll={false}>
      <PagedList
        paged={useAlerts()}
        identify={(alert) => alert}
        renderItem={(alert) => <AlertCard alert={alert} />}
        header={<PushBlockedNotice />}
        empty={<NoAlerts />}
        footer={<WeatherCredit />}
      />
    </Screen>
  );
}
