import type { Scope } from '@potato/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { EDGE_WIDTH, radius, space } from '../../constants/layout.ts';
import { scopeDrawings } from '../art/scopes.ts';
import { Icon } from './Icon.tsx';
import { PixelArt } from './PixelArt.tsx';
import { Text } from './Text.tsx';

const SHAKE = [-5, 0, 5];

function Mistake({ label, children }: { label: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('diagnose.guide.bad')}: ${label}`}
      style={styles.mistake}
    >
      <View style={[styles.frame, styles.smallFrame]}>
        {children}
        <View style={styles.cross}>
          <Icon name="close-circle" color="danger" />
        </View>
      </View>
      <Text variant="label" color="muted" centred>
        {label}
      </Text>
    </View>
  );
}

/** One good example, and the three commonest mistakes. */
export function PhotoGuide({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const example = (size: number) => <PixelArt drawing={scopeDrawings[scope]} size={size} />;

  return (
    <View style={styles.guide}>
      <View style={styles.good}>
        <View style={[styles.frame, styles.largeFrame]}>{example(96)}</View>
        <View style={styles.advice}>
          <View style={styles.verdict}>
            <Icon name="checkmark-circle" />
            <Text variant="heading">{t('diagnose.guide.good')}</Text>
          </View>
          <Text>{t(`diagnose.guide.${scope}`)}</Text>
        </View>
      </View>
      <View style={styles.mistakes}>
        <Mistake label={t('diagnose.guide.blurry')}>
          {SHAKE.map((translateX) => (
            <View key={translateX} style={[styles.ghost, { transform: [{ translateX }] }]}>
              {example(48)}
            </View>
          ))}
        </Mistake>
        <Mistake label={t('diagnose.guide.dark')}>
          <View style={styles.night}>
            <View style={styles.ghost}>{example(48)}</View>
          </View>
        </Mistake>
        <Mistake label={t('diagnose.guide.far')}>{example(16)}</Mistake>
      </View>
    </View>
  );
}

const centre = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  guide: { gap: space.lg },
  good: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  advice: { flex: 1, gap: space.xs },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  frame: { ...centre, borderRadius: radius.card, backgroundColor: colors.surface },
  largeFrame: { width: 116, height: 116, borderWidth: 2, borderColor: colors.primary },
  smallFrame: { height: 72, borderWidth: EDGE_WIDTH, borderColor: colors.edge },
  mistakes: { flexDirection: 'row', gap: space.md },
  mistake: { flex: 1, gap: space.xs },
  cross: {
    position: 'absolute',
    top: -6,
    right: -6,
    borderRadius: radius.pill,
    backgroundColor: colors.ground,
  },
  ghost: { position: 'absolute', opacity: 0.3 },
  night: {
    ...centre,
    flex: 1,
    alignSelf: 'stretch',
    borderRadius: radius.card - EDGE_WIDTH,
    backgroundColor: colors.text,
  },
});
