import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { TOURS } from '../screens/tours';

const NAVIGATION_DIRECTORY = path.join(import.meta.dirname, '../../packages/mobile/src/navigation');

/** The routes of every stack, without `Tabs`, which only holds other stacks. */
function listRegisteredRoutes() {
  return readdirSync(NAVIGATION_DIRECTORY)
    .map((fileName) => readFileSync(path.join(NAVIGATION_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(/<Stack\.Screen\s+name="(\w+)"/g)])
    .map(([, route]) => route)
    .filter((route) => route !== 'Tabs');
}

test('the tours visit every registered route', () => {
  const visitedRoutes = TOURS.flatMap(({ steps }) => steps.map(({ route }) => route));
  expect(new Set(visitedRoutes)).toEqual(new Set(listRegisteredRoutes()));
});
