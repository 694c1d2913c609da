import { useMutation, useQuery } from '@tanstack/react-query';
import { useCapabilities } from '../../../hooks/useAccount';
import { appleService } from '../../../services/appleService';

interface AppleSignIn {
  isOffered: boolean;
  error: Error | null;
  signIn: () => void;
}

export function useAppleSignIn(): AppleSignIn {
  const onServer = useCapabilities().data?.appleSignIn;
  const onDevice = useQuery({ queryKey: ['appleAvailable'], queryFn: appleService.isAvailable }).data;
  const { mutate, isPending, error } = useMutation({ mutationFn: appleService.signIn });
  return {
    isOffered: Boolean(onServer && onDevice),
    error,
    signIn: () => void (isPending || mutate()),
  };
}
