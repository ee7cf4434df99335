import { formatDegrees, formatTemperature, type Alert, type Outlook } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { colors, urgencyColors } from '../../../../constants/colors.ts';
import { Card } from '../../../components/Card.tsx';
import { Icon } from '../../../components/Icon.tsx';
import { Text } from '../../../components/Text.tsx';
import { useFormat } from '../../../hooks/useFormat.ts';
import { useUser } from '../../../hooks/useUser.ts';
import { RANGE_HEIGHT, styles } from '../styles/forecast.styles.ts';

type Day = Outlook['days'][number];

const MARKS = {
  hutton: { name: 'alert-circle', color: 'warning' },
  ground_frost: { name: 'snow', color: 'info' },
} as const;

const UNKNOWN = '–';

interface DayProps {
  day: Day;
  alert?: Alert;
  /** How far down the week's range a temperature lies, in pixels. */
  depthOf: (celsius: number) => number;
}

function DayColumn({ day, alert, depthOf }: DayProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = useUser();
  const { date, tMin, tMax, precipMm, marks } = day;

  const degrees = (celsius: number | null) =>
    celsius === null ? UNKNOWN : formatDegrees(celsius, units);
  const spokenDegrees = (celsius: number | null) =>
    celsius === null ? UNKNOWN : formatTemperature(celsius, units);
  const rain = precipMm === null ? UNKNOWN : format.number(precipMm, precipMm < 1 ? 1 : 0);
  const spoken = [
    `${format.weekday(date)} ${format.day(date)}`,
    t('fields.forecast.day', { low: spokenDegrees(tMin), high: spokenDegrees(tMax), rain }),
    ...marks.map((mark) => t(`fields.forecast.marks.${mark}`)),
    alert?.title,
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={spoken.filter(Boolean).join('. ')}
      testID="forecast-day"
      style={[styles.day, alert && { backgroundColor: colors[urgencyColors[alert.urgency].tint] }]}
    >
      <Text variant="label">{format.weekday(date)}</Text>
      <Text variant="small" color="muted">
        {Number(date.slice(-2))}
      </Text>
      <Text variant="strong">{degrees(tMax)}</Text>
      <View style={styles.range}>
        {tMin !== null && tMax !== null && (
          <View
            style={[styles.bar, { top: depthOf(tMax), height: depthOf(tMin) - depthOf(tMax) }]}
          />
        )}
      </View>
      <Text>{degrees(tMin)}</Text>
      <Text variant="label" color="info">
        {rain}
      </Text>
      {marks.map((mark) => (
        <Icon key={mark} size={20} {...MARKS[mark]} />
      ))}
    </View>
  );
}

/** The days under an alert take its colour. Marks show weather that raises none, but deserves a look. */
export function ForecastStrip({ days, alerts }: { days: Day[]; alerts: Alert[] }) {
  const { t } = useTranslation();
  const { units } = useUser();
  const readings = days.flatMap(({ tMin, tMax }) => [tMin ?? [], tMax ?? []].flat());
  const warmest = Math.max(...readings);
  const spread = warmest - Math.min(...readings) || 1;
  const marks = [...new Set(days.flatMap((day) => day.marks))];

  return (
    <Card style={styles.card}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.days}>
        {days.map((day) => (
          <DayColumn
            key={day.date}
            day={day}
            alert={alerts.find((alert) => alert.validFrom <= day.date && day.date <= alert.validTo)}
            depthOf={(celsius) => ((warmest - celsius) / spread) * RANGE_HEIGHT}
          />
        ))}
      </ScrollView>
      <View style={styles.legend}>
        <Text variant="small" color="muted">
          {t('fields.forecast.temperatures', { units })} ·{' '}
          <Text variant="label" color="info">
            {t('fields.forecast.rain')}
          </Text>
        </Text>
        {marks.map((mark) => (
          <View key={mark} style={styles.mark}>
            <Icon size={20} {...MARKS[mark]} />
            <Text style={styles.markWords}>{t(`fields.forecast.marks.${mark}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
