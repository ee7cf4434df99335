import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { colors, type ColorName } from '../../constants/colors.ts';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'primary' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
