import { colors } from '../../constants/colors.ts';
import { typeface } from '../../constants/fonts.ts';
import { EDGE_WIDTH, radius, space, TOUCH_TARGET } from '../../constants/layout.ts';
import { useLocale } from '../hooks/useLocale.ts';
import type { DateFieldProps } from './DateField.tsx';
import { Labelled } from './Labelled.tsx';

/** While the date is half typed or cleared, the browser reports an empty day. */
export function DateField({ value, onChange, max, ...labelled }: DateFieldProps) {
  const { fontFamily, fontSize } = typeface('body', useLocale());
  return (
    <Labelled {...labelled}>
      <input
        type="date"
        aria-label={labelled.label}
        value={value}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        style={{
          fontFamily,
          fontSize,
          boxSizing: 'border-box',
          minHeight: TOUCH_TARGET,
          padding: `0 ${space.lg}px`,
          borderRadius: radius.button,
          border: `${EDGE_WIDTH}px solid ${labelled.error ? colors.danger : colors.outline}`,
          outlineColor: colors.primary,
          background: colors.surface,
          color: colors.text,
        }}
      />
    </Labelled>
  );
}
