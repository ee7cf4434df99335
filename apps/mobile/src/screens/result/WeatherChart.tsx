import { formatDegrees, formatTemperature, type ChartDay } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../../constants/colors.ts';
import { Icon } from '../../components/Icon.tsx';
import { Row } from '../../components/Row.tsx';
import { Text } from '../../components/Text.tsx';
import { useFormat } from '../../hooks/useFormat.ts';
import { useUser } from '../../hooks/useUser.ts';
import { PLOT_HEIGHT, styles } from './styles/weatherChart.styles.ts';

const MARKS = {
  frost: { icon: 'snow', color: 'info' },
  heat: { icon: 'sunny', color: 'heat' },
} as const;

/** More days than this leave room for the figures of the two extremes only. */
const MOST_LABELLED_DAYS = 10;

const readingsOf = ({ tMin, tMax }: ChartDay) => [tMin, tMax].filter((value) => value !== null);

/** One bar for each day, from its lowest to its highest temperature. A missing day has no bar. */
export function WeatherChart({ days }: { days: ChartDay[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = useUser();

  const readings = days.flatMap(readingsOf);
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last || readings.length === 0) return null;

  const [coldest, hottest] = [Math.min(...readings), Math.max(...readings)];
  const depthOf = (celsius: number) =>
    ((hottest - celsius) / (hottest - coldest || 1)) * PLOT_HEIGHT;
  const freezes = coldest < 0;
  const roomy = days.length <= MOST_LABELLED_DAYS;
  const coldestDay = days.findLast(({ tMin }) => tMin === coldest);
  const hottestDay = days.findLast(({ tMax }) => tMax === hottest);
  const figure = (celsius: number | null, shown: boolean) =>
    celsius !== null && shown ? formatDegrees(celsius, units) : '';

  const inWords = (day: ChartDay) =>
    [
      format.day(day.date),
      ...readingsOf(day).map((celsius) => formatTemperature(celsius, units)),
      ...(day.mark ? [t(`result.chart.${day.mark}`)] : []),
    ].join(', ');

  function drawDay(day: ChartDay) {
    const values = readingsOf(day);
    if (values.length === 0) return null;
    const top = depthOf(Math.max(...values));
    const height = depthOf(Math.min(...values)) - top;
    const ink = day.mark ? MARKS[day.mark].color : 'muted';
    const label = { variant: 'tab', color: ink, centred: true, allowFontScaling: false } as const;
    return (
      <View style={[styles.range, { top }]}>
        <Text {...label} style={styles.figure}>
          {figure(day.tMax, roomy || day === hottestDay)}
        </Text>
        <View
          style={[styles.bar, { height, backgroundColor: colors[day.mark ? ink : 'outline'] }]}
        />
        <Text {...label} style={styles.figure}>
          {figure(day.tMin, roomy || day === coldestDay)}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      <Text variant="strong">{t('result.chart.title', { units })}</Text>
      <View accessible role="img" aria-label={days.map(inWords).join('; ')} style={styles.plot}>
        {freezes && <View style={[styles.freezing, { top: depthOf(Math.min(0, hottest)) }]} />}
        {days.map((day) => (
          <View key={day.date} style={styles.day}>
            {drawDay(day)}
            {day.mark && (
              <Icon name={MARKS[day.mark].icon} color={MARKS[day.mark].color} size={14} />
            )}
          </View>
        ))}
      </View>
      <Row style={styles.axis}>
        <Text variant="label">{format.day(first.date)}</Text>
        <Text variant="label">{format.day(last.date)}</Text>
      </Row>
      {freezes && (
        <Row>
          <View style={styles.swatch} />
          <Text variant="small">
            {t('result.chart.freezing', { temperature: formatTemperature(0, units) })}
          </Text>
        </Row>
      )}
      {(['frost', 'heat'] as const)
        .filter((mark) => days.some((day) => day.mark === mark))
        .map((mark) => (
          <Row key={mark}>
            <Icon name={MARKS[mark].icon} color={MARKS[mark].color} size={16} />
            <Text variant="small">{t(`result.chart.${mark}`)}</Text>
          </Row>
        ))}
      <Text variant="small" color="muted">
        {t('common.weatherCredit')}
      </Text>
    </View>
  );
}
