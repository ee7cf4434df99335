import type { Analysis } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Header } from '../../components/Header.tsx';
import { Notice } from '../../components/Notice.tsx';
import { PhotoGuide } from '../../components/PhotoGuide.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Text } from '../../components/Text.tsx';
import { useUser } from '../../hooks/useUser.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Points } from './Points.tsx';
import { ResultPhoto } from './ResultPhoto.tsx';
import { styles } from './styles/result.styles.ts';

/** A photo that could not be evaluated, or whose analysis failed. */
export function NotDiagnosed({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { plan } = useUser();
  const fieldId = analysis.fieldId ?? undefined;
  const retake = () => navigation.popTo('Tabs', { screen: 'Diagnose', params: { fieldId } });

  return (
    <Screen
      header={<Header title={t('result.title')} onBack={navigation.goBack} />}
      footer={<Button icon="camera" label={t('diagnose.queue.another')} onPress={retake} />}
    >
      <View style={styles.hero}>
        <ResultPhoto uri={analysis.photoUri} />
        <View style={styles.heroWords}>
          <Text variant="heading">{t('result.notDiagnosed')}</Text>
          <Text>{analysis.rejectMessage ?? t('result.failed')}</Text>
        </View>
      </View>
      {plan === 'free' && <Notice icon="checkmark-circle" text={t('result.notCounted')} />}
      {analysis.tips.length > 0 && (
        <>
          <Card>
            <Text variant="heading">{t('result.tips')}</Text>
            <Points icon="bulb-outline" points={analysis.tips} />
          </Card>
          <PhotoGuide scope={analysis.scope} />
        </>
      )}
    </Screen>
  );
}
