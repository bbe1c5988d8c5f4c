import { LIMITS, signInCodeSchema } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/button';
import { ErrorText } from '../components/error-text';
import { Screen } from '../components/screen';
import { Section } from '../components/section';
import { Text } from '../components/text';
import { TextField } from '../components/text-field';
import { useSignInErrorMessage } from '../hooks/use-error-message';
import { useAppNavigation, type RouteProps } from '../navigation/routes';
import { sendSignInCode, signInWithCode } from '../stores/sign-in-actions';
import { showSuccessToast } from '../stores/toast-store';

export function CodeEntryScreen({ route }: RouteProps<'CodeEntry'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation('signIn');
  const navigation = useAppNavigation();
  const [input, setInput] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const signIn = useMutation({ mutationFn: (code: string) => signInWithCode(email, code) });
  const resendCode = useMutation({
    mutationFn: () => sendSignInCode(email),
    onSuccess: () => showSuccessToast(t('codeResent')),
  });
  const signInError = useSignInErrorMessage(signIn.error);
  const resendError = useSignInErrorMessage(resendCode.error);

  function submitCode(): void {
    const code = signInCodeSchema.safeParse(input).data;
    setIsInvalid(!code);
    if (code && !signIn.isPending) signIn.mutate(code);
  }

  return (
    <Screen
      title={t('codeTitle')}
      subtitle={t('codeSubtitle', { email })}
      onBack={navigation.goBack}
    >
      <TextField
        label={t('code', { length: LIMITS.signInCodeLength })}
        error={isInvalid ? t('codeInvalid', { length: LIMITS.signInCodeLength }) : signInError}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={submitCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        returnKeyType="done"
        className="tracking-[6px]"
      />
      <Button label={t('signIn')} isBusy={signIn.isPending} onPress={submitCode} />
      <Section title={t('noMailTitle')}>
        <Text variant="caption">{t('noMailHint')}</Text>
        <Button
          label={t('resendCode')}
          variant="secondary"
          isBusy={resendCode.isPending}
          onPress={resendCode.mutate}
        />
        <ErrorText message={resendError} />
      </Section>
    </Screen>
  );
}
