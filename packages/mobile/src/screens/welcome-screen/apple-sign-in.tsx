import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorText } from '../../components/error-text';
import { useSignInErrorMessage } from '../../hooks/use-error-message';
import { getAppServices } from '../../services/app-services';
import { signInWithApple } from '../../stores/sign-in-actions';

/** Renders nothing on devices without Sign in with Apple. */
export function AppleSignIn(): ReactNode {
  const { appleSignIn } = getAppServices();
  const availability = useQuery({
    queryKey: ['apple-sign-in-availability'],
    queryFn: () => appleSignIn.isAvailable(),
  });
  const signIn = useMutation({ mutationFn: signInWithApple });
  const errorMessage = useSignInErrorMessage(signIn.error);

  function handlePress(): void {
    if (!signIn.isPending) signIn.mutate();
  }

  if (!availability.data) return null;
  return (
    <>
      <appleSignIn.Button onPress={handlePress} />
      <ErrorText message={errorMessage} />
    </>
  );
}
