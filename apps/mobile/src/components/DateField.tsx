import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO, parseISO } from 'date-fns';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { useFormat } from '../hooks/useFormat.ts';
import { useLocale } from '../hooks/useLocale.ts';
import { Icon } from './Icon.tsx';
import { inputStyles } from './Input.tsx';
import { Labelled, type LabelledProps } from './Labelled.tsx';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

/** Days are ISO dates, such as "2026-04-30". */
export interface DateFieldProps extends LabelledProps {
  value: string;
  onChange: (day: string) => void;
  max?: string;
}

export function DateField({ value, onChange, max, ...labelled }: DateFieldProps) {
  const [open, setOpen] = useState(false);
  const locale = useLocale();
  const shown = useFormat().date(value);

  return (
    <Labelled {...labelled}>
      <Tappable
        label={`${labelled.label}: ${shown}`}
        onPress={() => setOpen(!open)}
        style={[inputStyles.box, styles.box, Boolean(labelled.error) && inputStyles.invalid]}
      >
        <Text>{shown}</Text>
        <Icon name="calendar-outline" />
      </Tappable>
      {open && (
        <DateTimePicker
          value={parseISO(value)}
          maximumDate={max ? parseISO(max) : undefined}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={locale}
          accentColor={colors.primary}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(formatISO(date, { representation: 'date' }));
          }}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
