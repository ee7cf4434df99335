import { View } from 'react-native';
import type { ColorName } from '../../../constants/colors.ts';
import { Icon, type IconName } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { styles } from './styles/result.styles.ts';

interface Props {
  icon: IconName;
  color?: ColorName;
  title?: string;
  points: (string | null)[];
}

/** Lines of advice or evidence beside an icon. Shows nothing when there are none. */
export function Points({ icon, color = 'primary', title, points }: Props) {
  const lines = points.filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <View style={styles.points}>
      <Icon name={icon} color={color} />
      <View style={styles.lines}>
        {title !== undefined && (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        )}
        {lines.map((line) => (
          <Text key={line}>{line}</Text>
        ))}
      </View>
    </View>
  );
}
