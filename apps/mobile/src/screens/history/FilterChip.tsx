import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip.tsx';
import { ChoiceRow } from '../../components/ChoiceRow.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { styles } from './styles/history.styles.ts';

interface Props<Value> {
  title: string;
  /** The choice that lets everything through. */
  anyLabel: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>(props: Props<Value>) {
  const { title, anyLabel, options, value, onChange } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  return (
    <>
      <Chip
        icon={chosen ? 'funnel' : 'chevron-down'}
        label={chosen?.label ?? title}
        onPress={() => setOpen(true)}
        style={[styles.filter, chosen && styles.activeFilter]}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={title} style={styles.choices}>
            {[{ value: undefined, label: anyLabel }, ...options].map((option) => (
              <ChoiceRow
                key={option.value ?? 'any'}
                label={option.label}
                selected={option.value === value}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
