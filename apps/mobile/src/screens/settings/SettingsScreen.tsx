import { UNITS, type UserPatch } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip.tsx';
import { Header } from '../../components/Header.tsx';
import { LanguagePicker } from '../../components/LanguagePicker.tsx';
import { Row } from '../../components/Row.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SwitchRow } from '../../components/SwitchRow.tsx';
import { Text } from '../../components/Text.tsx';
import { showToast } from '../../components/Toast.tsx';
import { useFreshPlan, useUpdateUser } from '../../hooks/useAccount.ts';
import { useUser } from '../../hooks/useUser.ts';
import { errorText } from '../../i18n/errorText.ts';
import { PushBlockedNotice } from '../alerts/PushBlockedNotice.tsx';
import { AccountSection } from './AccountSection.tsx';
import { PlanSection } from './PlanSection.tsx';
import { Section } from './Section.tsx';
import { styles } from './styles/settings.styles.ts';

export function SettingsScreen() {
  const { t } = useTranslation();
  const update = useUpdateUser();
  // A choice shows at once, and goes back if it cannot be saved.
  const shown = { ...useUser(), ...(update.isPending && update.variables) };
  useFreshPlan();

  const change = (patch: UserPatch) =>
    update.mutate(patch, { onError: (error) => showToast(errorText(error)) });

  return (
    <Screen header={<Header title={t('common.tabs.Settings')} />}>
      <Section icon="language" title={t('common.language')}>
        <LanguagePicker onChange={(locale) => change({ locale })} />
      </Section>
      <Section icon="thermometer-outline" title={t('settings.temperature')}>
        <Row role="radiogroup" aria-label={t('settings.temperature')}>
          {UNITS.map((units) => (
            <Chip
              key={units}
              label={`°${units}`}
              selected={units === shown.units}
              onPress={() => change({ units })}
              style={styles.fill}
            />
          ))}
        </Row>
      </Section>
      <Section icon="notifications-outline" title={t('settings.notifications')}>
        <SwitchRow
          label={t('alerts.channel')}
          value={shown.alertsEnabled}
          onChange={(alertsEnabled) => change({ alertsEnabled })}
        />
        <Text color="muted">{t(shown.alertsEnabled ? 'settings.pushOn' : 'settings.pushOff')}</Text>
        <PushBlockedNotice />
      </Section>
      <PlanSection />
      <AccountSection />
    </Screen>
  );
}
