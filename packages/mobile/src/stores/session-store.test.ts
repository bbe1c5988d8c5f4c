import { beforeEach, expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../test/support/memory-storage';
import { sendPublicRequest } from '../services/api/http-client';
import { setAppServices } from '../services/app-services';
import { AppError } from '../services/errors/app-error';
import { getAccount, setAccount } from './account-store';
import { createPersistedStore } from './persisted-store';
import {
  clearSession,
  deleteAccount,
  leaveFamily,
  openSession,
  refreshAccount,
  restoreSession,
  signOut,
  useSessionStore,
} from './session-store';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: createMemoryStorage(),
}));
vi.mock('../services/api/http-client', () => ({ sendPublicRequest: vi.fn() }));
vi.mock('../services/errors/log-error');

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const ACCOUNT = { user: { id: 'user-1' }, family: { id: 'family-1' } };
const tokenStore = { readTokens: vi.fn(), writeTokens: vi.fn(), deleteTokens: vi.fn() };
const request = vi.mocked(sendPublicRequest);
const useQueueStore = createPersistedStore({
  name: 'queue',
  version: 1,
  scope: 'family',
  initialState: { unsentCount: 0 },
});

beforeEach(async () => {
  setAppServices({ tokenStore } as never);
  await clearSession();
  vi.resetAllMocks();
  tokenStore.readTokens.mockResolvedValue(TOKENS);
  request.mockRejectedValue(new AppError('offline'));
  useSessionStore.setState({ status: 'starting' }, true);
  setAccount(ACCOUNT as never);
  useQueueStore.setState({ unsentCount: 1 });
});

async function expireSession() {
  request.mockRejectedValue(new AppError('session_ended'));
  await expect(refreshAccount()).rejects.toThrow('session_ended');
}

test('the app starts offline from the cached account', async () => {
  await restoreSession();
  expect(useSessionStore.getState().status).toBe('active');
});

test('an unreadable token store signs nobody out', async () => {
  tokenStore.readTokens.mockRejectedValue(new Error('User interaction is not allowed'));
  await restoreSession();
  await expect(refreshAccount()).rejects.toThrow('not allowed');
  expect(useSessionStore.getState().status).toBe('active');
  expect(tokenStore.deleteTokens).not.toHaveBeenCalled();
});

test('an empty token store leads to sign-in despite a cached account', async () => {
  tokenStore.readTokens.mockResolvedValue(null);
  await restoreSession();
  expect(useSessionStore.getState().status).toBe('signed_out');
});

test('a token refresh that fails offline keeps the tokens', async () => {
  request.mockRejectedValueOnce(new AppError('unauthorized'));
  await expect(refreshAccount()).rejects.toThrow('offline');
  expect(tokenStore.deleteTokens).not.toHaveBeenCalled();
});

test('unsent work survives an expired session when the same user signs in', async () => {
  await expireSession();
  request.mockResolvedValue(ACCOUNT);
  await openSession(TOKENS);
  expect(useQueueStore.getState().unsentCount).toBe(1);
});

test("another user's sign-in clears the previous user's data", async () => {
  await expireSession();
  request.mockResolvedValue({ ...ACCOUNT, user: { id: 'user-2' } });
  await openSession(TOKENS);
  expect(useQueueStore.getState().unsentCount).toBe(0);
});

test('signing out offline clears family data', async () => {
  await signOut();
  expect(useQueueStore.getState().unsentCount).toBe(0);
});

test('a response that arrives after sign-out is not stored', async () => {
  request.mockImplementation(async () => {
    await clearSession();
    return ACCOUNT;
  });
  await expect(refreshAccount()).rejects.toThrow('cancelled');
  expect(getAccount()).toBeNull();
});

test('an account response from before leaving does not bring the family back', async () => {
  request.mockResolvedValue(undefined).mockImplementationOnce(async () => {
    await leaveFamily(ACCOUNT.user as never);
    return ACCOUNT;
  });
  await refreshAccount();
  expect(getAccount()?.family).toBeNull();
});

test('retrying an account deletion whose response was lost clears family data', async () => {
  request.mockRejectedValue(new AppError('session_ended'));
  await expect(deleteAccount()).rejects.toThrow('session_ended');
  expect(getAccount()).toBeNull();
});
