import { LoadingState } from '../../components/States.tsx';

export function PaywallScreen() {
  return <LoadingState />;
}
