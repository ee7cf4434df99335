import { LoadingState } from '../../components/States.tsx';

export function FieldsScreen() {
  return <LoadingState />;
}
