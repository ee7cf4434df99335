import { STAGES, type Stage } from '@potato/core';
import { useTranslation } from 'react-i18next';
import { stageDrawings } from '../../art/stages.ts';
import { PictureTile } from '../../components/PictureTile.tsx';
import { Row } from '../../components/Row.tsx';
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
        <PictureTile
          key={stage}
          drawing={stageDrawings[stage]}
          label={t(`common.stage.${stage}`)}
          selected={stage === value}
          onPress={() => onChange(stage)}
          style={styles.tile}
        />
      ))}
    </Row>
  );
}
