import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors.ts';
import { radius } from '../../constants/layout.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Tappable, type TappableProps } from './Tappable.tsx';

interface Props extends TappableProps {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ icon, color = 'text', style, ...props }: Props) {
  return (
    <Tappable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
