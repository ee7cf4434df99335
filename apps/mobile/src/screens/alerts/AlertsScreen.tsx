import { LoadingState } from '../../components/States.tsx';

export function AlertsScreen() {
  return <LoadingState />;
}
