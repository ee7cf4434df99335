import { LoadingState } from '../../components/States.tsx';

export function ResultScreen() {
  return <LoadingState />;
}
