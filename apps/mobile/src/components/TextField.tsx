import { Input, inputStyles, type InputProps } from './Input.tsx';
import { Labelled, type LabelledProps } from './Labelled.tsx';

export function TextField({ label, hint, error, style, ...props }: InputProps & LabelledProps) {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Input label={label} style={[Boolean(error) && inputStyles.invalid, style]} {...props} />
    </Labelled>
  );
}
