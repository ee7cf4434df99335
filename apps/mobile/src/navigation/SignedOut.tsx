import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { createQueryClient } from '../../services/queryCache.ts';
import { SignInScreen } from '../screens/signIn/SignInScreen.tsx';

export function SignedOut() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SignInScreen />
    </QueryClientProvider>
  );
}
