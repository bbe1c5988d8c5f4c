import type {
  Account,
  AppleSignInRequest,
  CreateFamilyRequest,
  Entitlement,
  Family,
  JoinFamilyRequest,
  Language,
  SessionTokens,
  UpdatePersonRequest,
} from '@anouta/core';
import { sendRequest } from './api-client';
import { sendPublicRequest } from './http-client';

/** Sign-out goes ahead without the server, so it does not wait for the usual timeout. */
const SIGN_OUT_TIMEOUT_MS = 3000;

export async function requestSignInCode(email: string, language: Language): Promise<void> {
  await sendPublicRequest({ method: 'POST', url: '/auth/email', data: { email, language } });
}

export function redeemSignInCode(email: string, code: string): Promise<SessionTokens> {
  return sendPublicRequest({ method: 'POST', url: '/auth/email', data: { email, code } });
}

export function redeemAppleToken(data: AppleSignInRequest): Promise<SessionTokens> {
  return sendPublicRequest({ method: 'POST', url: '/auth/apple', data });
}

export function revokeSession(): Promise<void> {
  return sendRequest({ method: 'POST', url: '/auth/sign-out', timeout: SIGN_OUT_TIMEOUT_MS });
}

export function fetchAccount(): Promise<Account> {
  return sendRequest({ url: '/me' });
}

export function fetchAccountWithToken(accessToken: string): Promise<Account> {
  return sendPublicRequest({ url: '/me', headers: { Authorization: `Bearer ${accessToken}` } });
}

export function patchDisplayName(displayName: string): Promise<Account> {
  return sendRequest({ method: 'PATCH', url: '/me', data: { displayName } });
}

export function deleteUser(): Promise<void> {
  return sendRequest({ method: 'DELETE', url: '/me' });
}

export function createFamily(data: CreateFamilyRequest): Promise<Family> {
  return sendRequest({ method: 'POST', url: '/families', data });
}

export function joinFamily(data: JoinFamilyRequest): Promise<Family> {
  return sendRequest({ method: 'POST', url: '/families/join', data });
}

export function updatePerson(data: UpdatePersonRequest): Promise<Family> {
  return sendRequest({ method: 'PATCH', url: '/families/current/person', data });
}

export function postInviteCode(): Promise<Family> {
  return sendRequest({ method: 'POST', url: '/families/current/invite-code' });
}

export function deleteMember(userId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/families/current/members/${userId}` });
}

export function postReceipt(receipt: string): Promise<Entitlement> {
  return sendRequest({ method: 'POST', url: '/plans/receipts', data: { receipt } });
}
