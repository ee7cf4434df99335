import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../constants/layout.ts';
import { Icon } from './Icon.tsx';
import { IconButton } from './IconButton.tsx';
import { Input, type InputProps } from './Input.tsx';

interface Props extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Input
        placeholder={props.label}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      <View style={styles.lens}>
        <Icon name="search" />
      </View>
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { borderRadius: radius.pill, paddingHorizontal: TOUCH_TARGET },
  lens: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
