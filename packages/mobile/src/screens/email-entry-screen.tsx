import { emailSchema, LIMITS } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/button';
import { Screen } from '../components/screen';
import { TextField } from '../components/text-field';
import { useSignInErrorMessage } from '../hooks/use-error-message';
import { useAppNavigation } from '../navigation/routes';
import { sendSignInCode } from '../stores/sign-in-actions';

export function EmailEntryScreen(): ReactNode {
  const { t } = useTranslation('signIn');
  const navigation = useAppNavigation();
  const [input, setInput] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const sendCode = useMutation({ mutationFn: sendSignInCode });
  const errorMessage = useSignInErrorMessage(sendCode.error);

  function submitEmail(): void {
    const email = emailSchema.safeParse(input).data;
    setIsInvalid(!email);
    if (!email || sendCode.isPending) return;
    sendCode.mutate(email, { onSuccess: () => navigation.navigate('CodeEntry', { email }) });
  }

  return (
    <Screen
      title={t('emailTitle')}
      subtitle={t('emailSubtitle', { length: LIMITS.signInCodeLength })}
      onBack={navigation.goBack}
    >
      <TextField
        label={t('email')}
        error={isInvalid ? t('emailInvalid') : errorMessage}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
      />
      <Button label={t('sendCode')} isBusy={sendCode.isPending} onPress={submitEmail} />
    </Screen>
  );
}
