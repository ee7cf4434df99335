import type { Analysis, Finding } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors, urgencyColors } from '../../../constants/colors.ts';
import { Icon } from '../../components/Icon.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { Text } from '../../components/Text.tsx';
import { UrgencyBadge } from '../../components/UrgencyBadge.tsx';
import { useFormat } from '../../hooks/useFormat.ts';
import { findingName } from '../../i18n/findingName.ts';
import { ResultPhoto } from './ResultPhoto.tsx';
import { styles } from './styles/result.styles.ts';

/** A longer name or word takes a smaller size, so that it neither breaks nor hides the action. */
const fitsLarge = (name: string) => name.length <= 14 && !/\S{11}/.test(name);

/** What it is, how sure, how urgent and what to do first: all without scrolling. */
export function Summary({ analysis, finding }: { analysis: Analysis; finding: Finding }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = findingName(finding);
  const { fill, ink } = urgencyColors[finding.urgency];
  const origin = [format.day(analysis.takenAt), analysis.fieldName].filter(Boolean).join(' · ');

  return (
    <>
      <View style={styles.hero}>
        <ResultPhoto uri={analysis.photoUri} />
        <View style={styles.heroWords}>
          <View>
            {finding.category !== null && finding.category !== 'healthy' && (
              <Text variant="label" color="muted">
                {t(`common.category.${finding.category}`)}
              </Text>
            )}
            <Text
              role="heading"
              variant={fitsLarge(name) ? 'display' : 'heading'}
              color="text"
              testID="finding-name"
            >
              {name}
            </Text>
          </View>
          <Text variant="button" color="primary">
            {t('result.confidence', { confidence: finding.confidence })}
          </Text>
          <ProgressBar share={finding.confidence / 100} label={t('result.confidenceLabel')} />
          <Text variant="small" color="muted" numberOfLines={1}>
            {origin}
          </Text>
        </View>
      </View>

      {finding.actToday && (
        <View role="alert" style={styles.actToday}>
          <Icon name="alert-circle" size={28} color="onPrimary" />
          <View style={styles.fill}>
            <Text variant="button" color="onPrimary">
              {t('result.actToday')}
            </Text>
            <Text color="onPrimary">{t('result.actTodayText')}</Text>
          </View>
        </View>
      )}

      <View testID="verdict" style={[styles.verdict, { borderColor: colors[fill] }]}>
        <UrgencyBadge large urgency={finding.urgency} />
        <View style={styles.firstAction}>
          <Text variant="label" color={ink}>
            {t('result.firstAction')}
          </Text>
          <Text variant="strong">{finding.firstAction}</Text>
        </View>
      </View>
    </>
  );
}
