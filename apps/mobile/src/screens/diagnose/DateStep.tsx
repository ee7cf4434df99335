import { formatISO, parseISO, setHours, subDays } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Chip } from '../../components/Chip.tsx';
import { DateField } from '../../components/DateField';
import { StepHeader } from '../../components/Header.tsx';
import { Photo } from '../../components/Photo.tsx';
import { Row } from '../../components/Row.tsx';
import { Screen } from '../../components/Screen.tsx';
import { Snapshot } from '../../components/Snapshot.tsx';
import { Text } from '../../components/Text.tsx';
import { styles } from './styles/diagnose.styles.ts';

const NOON = 12;

const dayOf = (date: Date) => formatISO(date, { representation: 'date' });

interface Props {
  uri: string;
  busy: boolean;
  onSubmit: (takenAt: string) => void;
  onBack: () => void;
}

/** For a gallery photo that does not say when it was taken. */
export function DateStep({ uri, busy, onSubmit, onBack }: Props) {
  const { t } = useTranslation();
  const [now] = useState(() => new Date());
  const recent = { today: dayOf(now), yesterday: dayOf(subDays(now, 1)) };
  const [day, setDay] = useState(recent.today);
  const valid = day !== '' && day <= recent.today;

  const submit = () =>
    onSubmit(formatISO(day === recent.today ? now : setHours(parseISO(day), NOON)));

  return (
    <Screen
      header={<StepHeader step={2} steps={3} onBack={onBack} />}
      footer={
        <Button label={t('diagnose.analyse')} busy={busy} disabled={!valid} onPress={submit} />
      }
    >
      <Text variant="title" centred>
        {t('diagnose.dateTitle')}
      </Text>
      <Snapshot>
        <Photo uri={uri} label={t('diagnose.yourPhoto')} style={styles.smallPhoto} />
      </Snapshot>
      <Row role="radiogroup" aria-label={t('diagnose.dateTitle')}>
        {(['today', 'yesterday'] as const).map((name) => (
          <Chip
            key={name}
            label={t(`diagnose.${name}`)}
            selected={day === recent[name]}
            onPress={() => setDay(recent[name])}
            style={styles.fill}
          />
        ))}
      </Row>
      <DateField
        label={t('diagnose.date')}
        hint={t('diagnose.dateHint')}
        error={valid ? undefined : t('diagnose.dateInvalid')}
        value={day}
        max={recent.today}
        onChange={setDay}
      />
    </Screen>
  );
}
