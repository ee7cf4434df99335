import type { Field } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { confirm } from '../../components/ConfirmDialog.tsx';
import { showToast } from '../../components/Toast.tsx';
import { useDeleteField } from '../../hooks/useFields.ts';
import { errorText } from '../../i18n/errorText.ts';

export function DeleteFieldButton({ field, onDeleted }: { field: Field; onDeleted: () => void }) {
  const { t } = useTranslation();
  const deletion = useDeleteField(field.id, onDeleted);

  async function ask() {
    const confirmed = await confirm({
      title: t('fields.deleteTitle', { name: field.name }),
      text: t('fields.deleteText'),
      confirmLabel: t('common.delete'),
    });
    if (confirmed) deletion.mutate(undefined, { onError: (error) => showToast(errorText(error)) });
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('fields.delete')}
      busy={deletion.isPending}
      onPress={ask}
    />
  );
}
