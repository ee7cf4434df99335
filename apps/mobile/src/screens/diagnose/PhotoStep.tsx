import type { Scope } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';
import { colors } from '../../../constants/colors.ts';
import type { PhotoSource } from '../../../services/photos/pickedPhoto.ts';
import { Button } from '../../components/Button.tsx';
import { StepHeader } from '../../components/Header.tsx';
import { Icon } from '../../components/Icon.tsx';
import { Notice } from '../../components/Notice.tsx';
import { PhotoGuide } from '../../components/PhotoGuide.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Tappable } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { textForCode } from '../../i18n/errorText.ts';
import { styles } from './styles/diagnose.styles.ts';

interface Props {
  scope: Scope;
  fieldName?: string;
  /** The code of what went wrong with the last photo. */
  failure?: string;
  busy: boolean;
  onPick: (source: PhotoSource) => void;
  onBack: () => void;
}

export function PhotoStep({ scope, fieldName, failure, busy, onPick, onBack }: Props) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StepHeader step={2} steps={3} onBack={onBack} />}
      footer={
        <>
          <Tappable
            label={t('diagnose.camera')}
            disabled={busy}
            onPress={() => onPick('camera')}
            style={styles.cameraBox}
          >
            {busy ? (
              <ActivityIndicator aria-hidden size={34} color={colors.primary} />
            ) : (
              <Icon name="camera" size={34} />
            )}
            <Text variant="button" color="primary">
              {t('diagnose.camera')}
            </Text>
          </Tappable>
          <Button
            variant="outlined"
            icon="images-outline"
            label={t('diagnose.gallery')}
            disabled={busy}
            onPress={() => onPick('gallery')}
          />
        </>
      }
    >
      {failure !== undefined && (
        <Notice tone="error" text={textForCode(failure)}>
          {failure.endsWith('_denied') && (
            <Button
              variant="outlined"
              label={t('diagnose.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      <Text variant="title" centred>
        {t('diagnose.photoTitle')}
      </Text>
      <PhotoGuide scope={scope} />
      {fieldName !== undefined && <Notice icon="location" text={fieldName} />}
    </Screen>
  );
}
