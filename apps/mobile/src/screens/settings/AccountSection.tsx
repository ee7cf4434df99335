import { useTranslation } from 'react-i18next';
import { signOut } from '../../../services/signOut.ts';
import { Button } from '../../components/Button.tsx';
import { confirm } from '../../components/ConfirmDialog.tsx';
import { Text } from '../../components/Text.tsx';
import { showToast } from '../../components/Toast.tsx';
import { useDeleteAccount } from '../../hooks/useAccount.ts';
import { useQueuedPhotos } from '../../hooks/usePhotoQueue.ts';
import { useUser } from '../../hooks/useUser.ts';
import { errorText } from '../../i18n/errorText.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Section } from './Section.tsx';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { authId, role } = useUser();
  const waiting = useQueuedPhotos().length;
  const deletion = useDeleteAccount();

  async function leave() {
    const confirmed =
      waiting === 0 ||
      (await confirm({
        title: t('settings.unsentTitle', { photos: waiting }),
        text: t('settings.unsentText'),
        confirmLabel: t('settings.signOut'),
      }));
    if (confirmed) await signOut();
  }

  async function deleteAccount() {
    const confirmed = await confirm({
      title: t('settings.deleteTitle'),
      text: t('settings.deleteText'),
      confirmLabel: t('settings.deleteConfirm'),
    });
    if (!confirmed) return;
    await deletion.mutateAsync().then(
      () => showToast(t('settings.deleted')),
      (error) => showToast(errorText(error)),
    );
  }

  return (
    <Section icon="person-outline" title={t('settings.account')}>
      <Text>{authId}</Text>
      {role === 'operator' && (
        <Button
          variant="outlined"
          icon="stats-chart"
          label={t('admin.title')}
          onPress={() => navigation.navigate('Admin')}
        />
      )}
      <Button
        variant="outlined"
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={leave}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.delete')}
        busy={deletion.isPending}
        onPress={deleteAccount}
      />
    </Section>
  );
}
