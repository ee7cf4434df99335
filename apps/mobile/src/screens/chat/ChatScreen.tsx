import { LoadingState } from '../../components/States.tsx';

export function ChatScreen() {
  return <LoadingState />;
}
