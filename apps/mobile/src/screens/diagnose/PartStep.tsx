import { SCOPES, type Field, type Scope } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { scopeDrawings } from '../../art/scopes.ts';
import { Button } from '../../components/Button.tsx';
import { StepHeader } from '../../components/Header.tsx';
import { PendingPhotos } from '../../components/PendingPhotos.tsx';
import { PictureTile } from '../../components/PictureTile.tsx';
import { PixelArt } from '../../components/PixelArt.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Text } from '../../components/Text.tsx';
import { FieldPicker } from './FieldPicker.tsx';
import { QuotaLine } from './QuotaLine.tsx';
import { styles } from './styles/diagnose.styles.ts';

interface Props {
  scope: Scope;
  onChangeScope: (scope: Scope) => void;
  field: Field | null;
  onChangeField: (fieldId: string | undefined) => void;
  onNext: () => void;
}

export function PartStep({ scope, onChangeScope, field, onChangeField, onNext }: Props) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StepHeader step={1} steps={3} />}
      footer={
        <>
          <QuotaLine />
          <Button label={t('common.next')} onPress={onNext} />
        </>
      }
    >
      <PendingPhotos />
      <Text variant="title" centred>
        {t('diagnose.partTitle')}
      </Text>
      <View style={styles.stage}>
        <PixelArt drawing={scopeDrawings[scope]} size={120} />
      </View>
      <View role="radiogroup" aria-label={t('diagnose.partTitle')} style={styles.tiles}>
        {SCOPES.map((option) => (
          <PictureTile
            key={option}
            drawing={scopeDrawings[option]}
            label={t(`common.scope.${option}`)}
            selected={option === scope}
            onPress={() => onChangeScope(option)}
            style={styles.fill}
          />
        ))}
      </View>
      <FieldPicker field={field} onChange={onChangeField} />
    </Screen>
  );
}
