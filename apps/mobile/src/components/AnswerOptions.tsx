import type { Question } from '@potato/core';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors.ts';
import { EDGE_WIDTH, radius, space } from '../../constants/layout.ts';
import { patternDrawing } from '../art/fieldPatterns.ts';
import { Chip } from './Chip.tsx';
import { PixelArt } from './PixelArt.tsx';
import { Row } from './Row.tsx';
import { Tappable } from './Tappable.tsx';
import { Text } from './Text.tsx';

export type Option = Question['options'][number];

interface Props {
  question: Question;
  /** The value of the answer given so far. */
  chosen?: string;
  disabled?: boolean;
  onChoose: (option: Option) => void;
}

/** The answers to tap. One that names a pattern in the field comes with a drawing of it. */
export function AnswerOptions({ question, chosen, disabled, onChoose }: Props) {
  return (
    <Row role="radiogroup" aria-label={question.text} style={styles.options}>
      {question.options.map((option) => {
        const selected = option.value === chosen;
        const control = { label: option.text, disabled, onPress: () => onChoose(option) };
        if (!option.pattern) {
          return <Chip key={option.value} selected={selected} style={styles.chip} {...control} />;
        }
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={selected}
            style={[styles.tile, selected && styles.selectedTile]}
            {...control}
          >
            <PixelArt drawing={patternDrawing(option.pattern)} size={66} />
            <Text variant="label" color="primary" centred>
              {option.text}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  chip: { flexGrow: 1, paddingHorizontal: space.md },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: EDGE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.tint },
});
