import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { confirm } from '../../../components/ConfirmDialog.tsx';

/** Asks before the screen closes over unsaved changes. Returns the way to leave without asking. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const finished = useRef(false);

  const askToDiscard = () =>
    confirm({
      title: t('fields.form.discardTitle'),
      text: t('fields.form.discardText'),
      confirmLabel: t('fields.form.discard'),
    });

  usePreventRemove(unsaved, async ({ data }) => {
    if (finished.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  return (leave: () => void) => {
    finished.current = true;
    leave();
  };
}
