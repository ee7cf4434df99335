import { shiftDay, type Field, type Outlook } from '@potato/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { formatISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { NoDataState } from '../../../components/States.tsx';
import { Text } from '../../../components/Text.tsx';
import { WeatherCredit } from '../../../components/WeatherCredit.tsx';
import { useService } from '../../../hooks/useAccount.ts';
import { useFormat } from '../../../hooks/useFormat.ts';
import { styles } from '../styles/fields.styles.ts';
import { ForecastStrip } from './ForecastStrip.tsx';

/** The phone's copy may be old. Yesterday stays, since the field may lie in another time zone. */
function daysAhead(days: Outlook['days']): Outlook['days'] {
  const yesterday = shiftDay(formatISO(new Date(), { representation: 'date' }), -1);
  return days.filter(({ date }) => date >= yesterday);
}

interface Props {
  field: Field;
  outlook: UseQueryResult<Outlook>;
  onEdit: () => void;
}

export function FieldWeather({ field, outlook, onEdit }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const connected = useService().data?.weatherConnected !== false;
  if (!outlook.data) return <NoDataState query={outlook} />;

  const { activeAlerts } = outlook.data;
  const days = daysAhead(outlook.data.days);
  const hasForecast = days.some(({ tMin, tMax }) => tMin !== null || tMax !== null);

  return (
    <View style={styles.stack}>
      <Text variant="heading">{t('fields.forecast.title')}</Text>
      {!connected && <Notice icon="cloud-offline" text={t('fields.notConnected')} />}
      {connected && !hasForecast && <Notice icon="hourglass" text={t('fields.forecast.waiting')} />}
      {hasForecast && <ForecastStrip days={days} alerts={activeAlerts} />}
      {hasForecast && activeAlerts.length === 0 && <Text>{t('fields.noAlert')}</Text>}
      {connected && field.coarseLocation && (
        <Notice tone="warning" text={t('fields.coarse')}>
          <Button variant="outlined" label={t('fields.edit')} onPress={onEdit} />
        </Notice>
      )}
      {field.weatherFetchedAt !== null && (
        <View>
          <Text variant="small" color="muted" centred>
            {t('fields.forecast.fetched', { time: format.dateTime(field.weatherFetchedAt) })}
          </Text>
          <WeatherCredit />
        </View>
      )}
    </View>
  );
}
