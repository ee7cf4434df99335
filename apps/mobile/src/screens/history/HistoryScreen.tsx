import { LoadingState } from '../../components/States.tsx';

export function HistoryScreen() {
  return <LoadingState />;
}
