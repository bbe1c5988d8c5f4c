import { nameSchema } from '@anouta/core';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import {
  redeemAppleToken,
  redeemSignInCode,
  requestSignInCode,
} from '../services/api/accounts-api';
import { getAppServices } from '../services/app-services';
import { AppError } from '../services/errors/app-error';
import { checkConnection } from './connectivity-store';
import { getLanguage } from './preferences-store';
import { openSession } from './session-store';

export function sendSignInCode(email: string): Promise<void> {
  return requestSignInCode(email, getLanguage());
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  await openSession(await redeemSignInCode(email, code));
}

export async function signInWithApple(): Promise<void> {
  if (!(await checkConnection())) throw new AppError('offline');
  const nonce = randomUUID();
  const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const credential = await getAppServices().appleSignIn.requestCredential(hashedNonce);
  if (!credential) return;
  const { identityToken, givenName } = credential;
  const displayName = nameSchema.safeParse(givenName).data;
  await openSession(await redeemAppleToken({ identityToken, nonce, displayName }));
}
