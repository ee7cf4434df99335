import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout.ts';
import { Text } from './Text.tsx';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control with its label above, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }) {
  return (
    <View style={styles.group}>
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" color="danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
