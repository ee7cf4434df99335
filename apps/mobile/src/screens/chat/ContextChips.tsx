import { CONTEXT_TAGS, type ContextTag } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../../components/Chip.tsx';
import type { IconName } from '../../components/Icon.tsx';
import { styles } from './styles/chat.styles.ts';

const ICONS: Record<ContextTag, IconName> = {
  frost: 'snow',
  wind: 'flag',
  herbicide_drift: 'flask',
  soil_compaction: 'layers',
};

interface Props {
  disabled: boolean;
  onChoose: (tag: ContextTag) => void;
}

export function ContextChips({ disabled, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.chipTrack}
      contentContainerStyle={styles.chips}
    >
      {CONTEXT_TAGS.map((tag) => (
        <Chip
          key={tag}
          icon={ICONS[tag]}
          label={t(`chat.tags.${tag}`)}
          disabled={disabled}
          onPress={() => onChoose(tag)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}
