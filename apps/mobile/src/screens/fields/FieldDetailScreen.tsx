import { LoadingState } from '../../components/States.tsx';

export function FieldDetailScreen() {
  return <LoadingState />;
}
