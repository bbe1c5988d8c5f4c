import { expect, test } from 'vitest';
import { dependencies } from '../../../package.json';
import { getLicenseTerms } from './license-terms';
import { LICENSED_WORKS } from './licensed-works';

test('every runtime dependency of the app has a licence entry', () => {
  const listedNames = LICENSED_WORKS.map(({ name }) => name);
  const missingNames = Object.keys(dependencies).filter(
    (name) => !name.startsWith('@anouta/') && !listedNames.includes(name),
  );
  expect(missingNames, 'Run `npm run check:phones -- bundles --update`.').toEqual([]);
});

test.each([...new Set(LICENSED_WORKS.map(({ license }) => license))])(
  'the terms of %s are bundled, without a sample copyright notice',
  (license) => {
    const terms = getLicenseTerms(license).join('\n');
    expect(terms).toMatch(/warrant/i);
    expect(terms).not.toMatch(/<year>|Internet Systems Consortium/);
  },
);
