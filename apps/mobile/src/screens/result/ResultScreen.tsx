import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header.tsx';
import { Screen } from '../../components/Screen.tsx';
import { EmptyState, NoDataState } from '../../components/States.tsx';
import { isUnderWay, useAnalysis } from '../../hooks/useAnalysis.ts';
import { errorText } from '../../i18n/errorText.ts';
import type { StackProps } from '../../navigation/routes.ts';
import { Diagnosed } from './Diagnosed.tsx';
import { NotDiagnosed } from './NotDiagnosed.tsx';

export function ResultScreen({ route, navigation }: StackProps<'Result'>) {
  const { t } = useTranslation();
  const query = useAnalysis(route.params.analysisId);
  const analysis = query.data;
  const finding = analysis?.findings[0];

  if (analysis && finding) return <Diagnosed analysis={analysis} finding={finding} />;
  if (analysis && !isUnderWay(analysis)) return <NotDiagnosed analysis={analysis} />;
  return (
    <Screen header={<Header title={t('result.title')} onBack={navigation.goBack} />}>
      {analysis ? (
        <EmptyState
          mood="curious"
          title={t('diagnose.waitingTitle')}
          text={query.error ? errorText(query.error) : t('result.underWay')}
        />
      ) : (
        <NoDataState query={query} />
      )}
    </Screen>
  );
}
