import { LoadingState } from '../../components/States.tsx';

export function SettingsScreen() {
  return <LoadingState />;
}
