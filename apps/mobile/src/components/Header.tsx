import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { space, TOUCH_TARGET } from '../../constants/layout.ts';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';

interface BarProps {
  onBack?: () => void;
  /** At most one `IconButton`. */
  action?: ReactNode;
}

function Bar({ onBack, action, children }: BarProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.end}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
      </View>
      <View style={styles.middle}>{children}</View>
      <View style={styles.end}>{action}</View>
    </View>
  );
}

export function Header({ title, ...bar }: BarProps & { title: string }) {
  return (
    <Bar {...bar}>
      <Text variant="title" centred numberOfLines={2}>
        {title}
      </Text>
    </Bar>
  );
}

interface StepProps {
  /** Counted from 1. */
  step: number;
  steps: number;
  onBack?: () => void;
}

export function StepHeader({ step, steps, onBack }: StepProps) {
  const { t } = useTranslation();
  const count = (
    <Text aria-hidden variant="button" color="muted" maxFontSizeMultiplier={1.3}>
      {step}/{steps}
    </Text>
  );
  return (
    <Bar onBack={onBack} action={count}>
      <View
        accessible
        role="img"
        aria-label={t('common.step', { step, steps })}
        style={styles.segments}
      >
        {Array.from({ length: steps }, (_, index) => (
          <View key={index} style={[styles.segment, index < step && styles.reached]} />
        ))}
      </View>
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.sm },
  end: { width: TOUCH_TARGET, alignItems: 'center' },
  middle: { flex: 1, paddingHorizontal: space.xs },
  segments: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.edge },
  reached: { backgroundColor: colors.primary },
});
