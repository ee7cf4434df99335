import { LoadingState } from '../../components/States.tsx';

export function DiagnoseScreen() {
  return <LoadingState />;
}
