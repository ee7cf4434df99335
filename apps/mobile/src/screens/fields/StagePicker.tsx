import { STAGES, type Stage } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { stageDrawings } from '../../art/stages.ts';
import { PixelArt } from '../../components/PixelArt.tsx';
import { Row } from '../../components/Row.tsx';
import { Tappable } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { styles } from './styles/fields.styles.ts';

interface Props {
  value: Stage | null;
  onChange: (stage: Stage) => void;
}

export function StagePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('fields.form.stage')} style={styles.tiles}>
      {STAGES.map((stage) => (
        <Tappable
          key={stage}
          role="radio"
          aria-checked={stage === value}
          label={t(`common.stage.${stage}`)}
          onPress={() => onChange(stage)}
          style={[styles.tile, stage === value && styles.selectedTile]}
        >
          <PixelArt drawing={stageDrawings[stage]} size={48} />
          <Text variant="label" color="primary" centred maxFontSizeMultiplier={1.15}>
            {t(`common.stage.${stage}`)}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}
