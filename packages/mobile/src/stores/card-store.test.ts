import { beforeEach, expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../../../../test/support/memory-storage';
import { sendRequest } from '../services/api/api-client';
import { createRevision, findCard, openCard, regenerateCard, storeCards } from './card-store';
import { familyDataCleared } from './persisted-store';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: createMemoryStorage() }));
vi.mock('../services/api/api-client', () => ({ sendRequest: vi.fn() }));

const KEY = { songId: 'furusato', language: 'ja' } as const;
const request = vi.mocked(sendRequest);

function receiveSocketEvent(status: string) {
  storeCards([{ ...KEY, status } as never], createRevision());
}

beforeEach(() => familyDataCleared.emit());

test('a pending response does not replace the ready event that overtook it', async () => {
  request.mockImplementation(async () => {
    receiveSocketEvent('ready');
    return { ...KEY, status: 'pending' };
  });
  await openCard(KEY);
  expect(findCard(KEY)?.status).toBe('ready');
});

test('a response replaces an event that arrived before its request', async () => {
  receiveSocketEvent('ready');
  request.mockResolvedValue({ ...KEY, status: 'pending' });
  await regenerateCard(KEY);
  expect(findCard(KEY)?.status).toBe('pending');
});

test('a response that arrives after the family changed is not stored', async () => {
  request.mockImplementation(async () => {
    familyDataCleared.emit();
    return { ...KEY, status: 'ready' };
  });
  await openCard(KEY);
  expect(findCard(KEY)).toBeUndefined();
});
