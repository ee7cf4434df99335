import { LoadingState } from '../../components/States.tsx';

export function AdminScreen() {
  return <LoadingState />;
}
