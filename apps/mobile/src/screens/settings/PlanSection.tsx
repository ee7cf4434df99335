import { FREE_ANALYSES, FREE_CONVERSATIONS } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Text } from '../../components/Text.tsx';
import { useFormat } from '../../hooks/useFormat.ts';
import { useUser } from '../../hooks/useUser.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Section } from './Section.tsx';

const allowance = (used: number, total: number) => ({ left: Math.max(0, total - used), total });

export function PlanSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const { plan, proUntil, freeAnalysesUsed, freeChatsUsed } = useUser();

  return (
    <Section icon="ribbon-outline" title={t(`settings.plan.${plan}`)}>
      {plan === 'pro' && proUntil ? (
        <Text>{t('paywall.until', { date: format.date(proUntil) })}</Text>
      ) : (
        <>
          <View>
            <Text>{t('diagnose.quota', allowance(freeAnalysesUsed, FREE_ANALYSES))}</Text>
            <Text>{t('result.chatsLeft', allowance(freeChatsUsed, FREE_CONVERSATIONS))}</Text>
          </View>
          <Button label={t('diagnose.seePro')} onPress={() => navigation.navigate('Paywall')} />
        </>
      )}
    </Section>
  );
}
