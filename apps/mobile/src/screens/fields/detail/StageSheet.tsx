import type { Field } from '@potato/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import { useDeclareStage } from '../../../hooks/useFields.ts';
import { errorText } from '../../../i18n/errorText.ts';
import { StagePicker } from '../StagePicker.tsx';

/** Saving the same stage again confirms it, which quiets the suggestion for a week. */
export function StageSheet({ field, onClose }: { field: Field; onClose: () => void }) {
  const { t } = useTranslation();
  const [stage, setStage] = useState(field.stage);
  const declaration = useDeclareStage(field.id);

  return (
    <Sheet
      title={t('fields.updateStage')}
      onClose={onClose}
      footer={
        <>
          {declaration.error && <Notice tone="error" text={errorText(declaration.error)} />}
          <Button
            label={t('common.save')}
            busy={declaration.isPending}
            onPress={() => declaration.mutate(stage, { onSuccess: onClose })}
          />
        </>
      }
    >
      <StagePicker value={stage} onChange={setStage} />
      <Text color="muted">{t(`fields.stageSigns.${stage}`)}</Text>
    </Sheet>
  );
}
