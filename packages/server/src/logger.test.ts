import { expect, test } from 'vitest';
import { createLogger } from './logger';

test('a logged error keeps its code and stack but not its message', () => {
  const lines = [];
  const logger = createLogger('info', { write: (line) => lines.push(line) });
  const err = Object.assign(new Error('550 rejected:\n<private@example.com>'), {
    code: 'EENVELOPE',
    rejected: ['private@example.com'],
  });
  logger.error({ err }, 'sending failed');
  expect(lines[0]).not.toContain('private@example.com');
  expect(JSON.parse(lines[0]).err).toMatchObject({
    code: 'EENVELOPE',
    stack: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
  });
});
