import { setImmediate } from 'node:timers/promises';
import { REACTION_TYPES, type Reaction, type Song } from '@anouta/core';
import fc from 'fast-check';
import { startAppProcess } from './app-process';
import { createFaultyNetwork, takeElement } from './faulty-network';
import type { TestServer } from './test-server';
import { createOwner } from './test-users';

const SONG_COUNT = 2;
const STEP_WEIGHTS = {
  tapReaction: 4,
  addNote: 2,
  undoReaction: 2,
  deliverRequest: 14,
  dropRequest: 1,
  delayRequest: 2,
  duplicateRequest: 2,
  deliverResponse: 11,
  dropResponse: 3,
  fireRetryTimers: 3,
  reconnectSocket: 1,
  restartApp: 1,
};

type Step = { name: keyof typeof STEP_WEIGHTS; index: number };

/** `index` selects the request, response, song or reaction that a step applies to. */
export const stepsArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    index: fc.nat(99),
  }),
  { minLength: 100, maxLength: 100 },
);

/** One member of a new family, whose app reaches `server` through a faulty network. */
export async function startQueueSimulation(server: TestServer) {
  const user = await createOwner(server, { isPremium: true });
  const songs: Song[] = (await user.get(`/songs/hummable?limit=${SONG_COUNT}`)).body.songs;
  const network = createFaultyNetwork();
  const options = { apiUrl: server.url, user, network };
  let app = await startAppProcess(options);
  /** Tapped and not undone, in the order of the taps. */
  const expectedReactions: Reaction[] = [];
  const getSong = ({ songId }: Reaction) => songs.find(({ id }) => id === songId);

  const steps = {
    ...network,
    tapReaction(index: number) {
      const type = REACTION_TYPES[index % REACTION_TYPES.length];
      const author = { id: user.userId, displayName: '長女' };
      expectedReactions.push({ ...app.recordReaction(songs[index % songs.length], type, author) });
    },
    addNote(index: number) {
      const reaction = expectedReactions[index % expectedReactions.length];
      if (!reaction || reaction.note) return;
      reaction.note = `Note ${index}`;
      app.changeReactionNote(reaction, getSong(reaction), reaction.note);
    },
    undoReaction(index: number) {
      const reaction = takeElement(expectedReactions, index);
      if (reaction) app.removeReaction(reaction, getSong(reaction));
    },
    fireRetryTimers: () => app.fireRetryTimers(),
    reconnectSocket: () => app.refetchNeeded.emit(),
    async restartApp() {
      app = await startAppProcess({ ...options, rows: app.killProcess() });
    },
  };

  async function runStep({ name, index }: Step) {
    await steps[name](index);
    await setImmediate();
  }

  return {
    user,
    songs,
    expectedReactions,
    getApp: () => app,
    runStep,
    /** Delivers everything without faults, the most delayed requests last. */
    async drainNetwork() {
      do {
        await runStep({ name: 'deliverRequest', index: -1 });
        await runStep({ name: 'deliverResponse', index: -1 });
        await runStep({ name: 'fireRetryTimers', index: 0 });
      } while (!network.isIdle());
    },
  };
}
