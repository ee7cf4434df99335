import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { space, TOUCH_TARGET } from '../../constants/layout.ts';
import { Text } from './Text.tsx';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The browser's switch has its own name for the colour of the thumb while it is on. */
const THUMB = { thumbColor: colors.surface, activeThumbColor: colors.surface };

export function SwitchRow({ label, value, onChange }: Props) {
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="strong" onPress={() => onChange(!value)} style={styles.label}>
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.outline }}
        style={styles.switch}
        {...THUMB}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  label: { flex: 1, paddingVertical: space.md },
  switch: { height: 30 },
});
