import type { Scope } from '@potato/core';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useFields } from '../../hooks/useFields.ts';
import { useHardwareBack } from '../../hooks/useHardwareBack.ts';
import type { TabProps } from '../../navigation/routes.ts';
import { DateStep } from './DateStep.tsx';
import { PartStep } from './PartStep.tsx';
import { PhotoStep } from './PhotoStep.tsx';
import { SavedStep } from './SavedStep.tsx';
import { useDiagnoseFlow } from './useDiagnoseFlow.ts';
import { WaitingStep } from './WaitingStep.tsx';

export function DiagnoseScreen({ route, navigation }: TabProps<'Diagnose'>) {
  const [scope, setScope] = useState<Scope>('leaf');
  const { data: fields } = useFields();
  const chosenId = route.params?.fieldId ?? null;
  const field = fields?.find(({ id }) => id === chosenId) ?? null;
  const fieldId = fields ? (field?.id ?? null) : chosenId;

  const { step, preparing, goTo, pick, submit } = useDiagnoseFlow({ scope, fieldId }, () =>
    navigation.isFocused(),
  );
  const toPart = () => goTo({ name: 'part' });
  const toPhoto = () => goTo({ name: 'photo' });
  const back = step.name === 'date' ? toPhoto : toPart;
  useHardwareBack(useIsFocused() && step.name !== 'part' ? back : undefined);

  switch (step.name) {
    case 'part':
      return (
        <PartStep
          scope={scope}
          onChangeScope={setScope}
          field={field}
          onChangeField={(id) => navigation.setParams({ fieldId: id })}
          onNext={toPhoto}
        />
      );
    case 'photo':
      return (
        <PhotoStep
          scope={scope}
          fieldName={field?.name}
          failure={step.failure}
          busy={preparing}
          onPick={pick}
          onBack={back}
        />
      );
    case 'date':
      return (
        <DateStep
          uri={step.uri}
          busy={preparing}
          onSubmit={(takenAt) => submit(step.uri, takenAt)}
          onBack={back}
        />
      );
    case 'waiting':
      return <WaitingStep uri={step.uri} photoId={step.photoId} onLeave={back} />;
    case 'saved':
      return <SavedStep onDone={back} />;
  }
}
