import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startQueueSimulation, stepsArbitrary } from '../support/queue-simulation';
import { startSuiteServer } from '../support/suite-server';
import { listPosts, listReactions } from '../support/test-reactions';
import { expirePremium } from '../support/test-users';

const PROPERTY_OPTIONS = { seed: 1945, numRuns: 15, endOnFailure: true };

const server = await startSuiteServer();

test('every reaction reaches the server once, with one post, despite faults and restarts', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { user, songs, expectedReactions, runStep, drainNetwork } =
      await startQueueSimulation(server);
    for (const step of steps) await runStep(step);
    await drainNetwork();

    const reactions = (await Promise.all(songs.map(({ id }) => listReactions(user, id)))).flat();
    expect(new Set(reactions)).toEqual(new Set(expectedReactions));
    const posts = await listPosts(user);
    expect(posts.map(({ reaction }) => reaction)).toEqual(expectedReactions.toReversed());
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('the album counts each reaction once at every step, despite faults and restarts', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { expectedReactions, getApp, runStep } = await startQueueSimulation(server);
    for (const step of steps) {
      await runStep(step);
      const countedReactions = getApp()
        .getDisplayedAlbum()
        .flatMap(({ song, reactionCounts }) =>
          Object.entries(reactionCounts).flatMap(([type, count]) =>
            Array(count).fill(`${song.id} ${type}`),
          ),
        );
      expect(countedReactions.sort()).toEqual(
        expectedReactions.map(({ songId, type }) => `${songId} ${type}`).sort(),
      );
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a refused reaction does not block the operations behind it', async () => {
  const { user, getApp, runStep, drainNetwork } = await startQueueSimulation(server);
  await runStep({ name: 'tapReaction', index: 0 });
  await drainNetwork();
  await expirePremium(server, user);

  await runStep({ name: 'tapReaction', index: 1 });
  await runStep({ name: 'undoReaction', index: 0 });
  await drainNetwork();

  expect(getApp().useReactionQueueStore.getState().queue).toMatchObject([
    { refusal: 'plan_required' },
  ]);
  expect(await listPosts(user)).toEqual([]);
});
