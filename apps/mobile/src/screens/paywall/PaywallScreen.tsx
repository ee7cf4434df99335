import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { localBilling } from '../../../services/billing/localBilling.ts';
import { Button } from '../../components/Button.tsx';
import { Header } from '../../components/Header.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Screen } from '../../components/Screen.tsx';
import { EmptyState, NoDataState } from '../../components/States.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { Text } from '../../components/Text.tsx';
import { useFreshPlan, useService } from '../../hooks/useAccount.ts';
import { useFormat } from '../../hooks/useFormat.ts';
import { useUser } from '../../hooks/useUser.ts';
import type { StackProps } from '../../navigation/routes.ts';
import { Benefits } from './Benefits.tsx';
import { Checkout } from './Checkout.tsx';

export function PaywallScreen({ navigation }: StackProps<'Paywall'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan, proUntil } = useUser();
  const service = useService();
  useFreshPlan();
  const [declines, setDeclines] = useState(false);
  const header = <Header title={t('paywall.title')} onBack={navigation.goBack} />;
  const carryOn = <Button label={t('paywall.carryOn')} onPress={navigation.goBack} />;

  if (plan === 'pro' && proUntil) {
    return (
      <Screen header={header} footer={carryOn}>
        <EmptyState
          title={t('paywall.active')}
          text={t('paywall.until', { date: format.date(proUntil) })}
        />
      </Screen>
    );
  }

  // To sell through an app store, give `Checkout` that store's `Billing` when this is "store".
  if (service.data?.billing === 'local') {
    return (
      <Checkout billing={localBilling({ declines })} header={header}>
        <Notice icon="flask" text={t('paywall.testStore')}>
          <SwitchRow label={t('paywall.decline')} value={declines} onChange={setDeclines} />
        </Notice>
      </Checkout>
    );
  }

  return (
    <Screen header={header} footer={carryOn}>
      {service.data ? (
        <>
          <Benefits />
          <Notice tone="warning" text={t('paywall.notOnSale')} />
          <Text color="muted">{t('paywall.alwaysFree')}</Text>
        </>
      ) : (
        <NoDataState query={service} />
      )}
    </Screen>
  );
}
