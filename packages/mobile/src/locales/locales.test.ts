import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ERROR_STATUS } from '@anouta/core';
import { expect, test } from 'vitest';
import { DEVICE_FAILURE_REASONS } from '../services/errors/app-error';
import { en } from './en';
import { ja } from './ja';

function listKeys(translations: object, prefix = ''): string[] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

test('Japanese has every English key except singular forms, and no others', () => {
  const expectedKeys = listKeys(en).filter((key) => !key.endsWith('_one'));
  expect(listKeys(ja).sort()).toEqual(expectedKeys.sort());
});

test('every English plural has a singular form', () => {
  const keys = listKeys(en);
  const singularKeys = keys.map((key) => key.replace(/_other$/, '_one'));
  expect(keys).toEqual(expect.arrayContaining(singularKeys));
});

test('every failure reason has a message', () => {
  const reasons = [...Object.keys(ERROR_STATUS), ...DEVICE_FAILURE_REASONS];
  expect(Object.keys(en.errors).sort()).toEqual(reasons.sort());
});

test.each(Object.entries({ en, ja }))('every file in %s/ is registered', (language, namespaces) => {
  const fileNames = readdirSync(path.join(import.meta.dirname, language));
  const jsonFileNames = fileNames.filter((name) => name.endsWith('.json'));
  expect(Object.keys(namespaces)).toHaveLength(jsonFileNames.length);
});
