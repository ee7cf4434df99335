import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Icon, type IconName } from '../../components/Icon.tsx';
import { Text } from '../../components/Text.tsx';
import { styles } from './styles/settings.styles.ts';

interface Props {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function Section({ icon, title, children }: Props) {
  return (
    <Card>
      <View style={styles.sectionHead}>
        <Icon name={icon} />
        <Text variant="heading" style={styles.fill}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}
