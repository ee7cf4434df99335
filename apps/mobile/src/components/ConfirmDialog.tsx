import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './Button.tsx';
import { Row } from './Row.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

interface Request {
  title: string;
  text: string;
  confirmLabel: string;
}

const useRequest = create<(Request & { answer: (confirmed: boolean) => void }) | null>(() => null);

/** Asks before something is lost. Unlike `Alert.alert`, it also works in a browser. */
export const confirm = (request: Request): Promise<boolean> =>
  new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useRequest.setState(null, true);
      resolve(confirmed);
    };
    useRequest.setState({ ...request, answer }, true);
  });

export function ConfirmHost() {
  const { t } = useTranslation();
  const request = useRequest();
  if (!request) return null;

  const { title, text, confirmLabel, answer } = request;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <Text>{text}</Text>
      <Row>
        <Button grow variant="outlined" label={t('common.cancel')} onPress={() => answer(false)} />
        <Button grow variant="danger" label={confirmLabel} onPress={() => answer(true)} />
      </Row>
    </Sheet>
  );
}
