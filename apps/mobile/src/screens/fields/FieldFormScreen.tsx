import { LoadingState } from '../../components/States.tsx';

export function FieldFormScreen() {
  return <LoadingState />;
}
