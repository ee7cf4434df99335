import { BILLING_PERIODS, type BillingPeriod } from '@potato/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Billing } from '../../../services/billing/billing.ts';
import { buyPro, restorePro } from '../../../services/billing/buyPro.ts';
import { Button } from '../../components/Button.tsx';
import { ChoiceRow } from '../../components/ChoiceRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Text } from '../../components/Text.tsx';
import { errorText } from '../../i18n/errorText.ts';
import { Benefits } from './Benefits.tsx';
import { styles } from './styles/paywall.styles.ts';

interface Props {
  billing: Billing;
  header: ReactNode;
  /** What this store has to say. */
  children?: ReactNode;
}

export function Checkout({ billing, header, children }: Props) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<BillingPeriod>('month');
  const { mutate, data, error, isPending, variables } = useMutation({
    mutationFn: async (action: 'buy' | 'restore') =>
      action === 'buy' ? buyPro(billing, period) : restorePro(billing),
  });
  const control = (action: 'buy' | 'restore') => ({
    label: t(`paywall.${action}`),
    busy: isPending && variables === action,
    disabled: isPending,
    onPress: () => mutate(action),
  });

  return (
    <Screen
      header={header}
      footer={
        <>
          {error && <Notice tone="error" text={errorText(error)} />}
          {data && data !== 'pro' && <Notice tone="error" text={t(`paywall.${data}`)} />}
          <Button {...control('buy')} />
        </>
      }
    >
      <Benefits />
      <View role="radiogroup" aria-label={t('paywall.period')} style={styles.periods}>
        {BILLING_PERIODS.map((option) => (
          <View key={option} style={styles.period}>
            <ChoiceRow
              label={t(`paywall.periods.${option}`)}
              selected={option === period}
              onPress={() => setPeriod(option)}
            />
          </View>
        ))}
      </View>
      {children}
      <Button variant="quiet" {...control('restore')} />
      <Text color="muted" centred>
        {t('paywall.alwaysFree')}
      </Text>
    </Screen>
  );
}
