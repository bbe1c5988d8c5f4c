import type { ReactionType } from '@anouta/core';
import { requireSuccess } from '../support/family-records';
import { postReaction } from '../support/test-reactions';
import { addMember, createOwner, exhaustSearchQuota } from '../support/test-users';
import { SAMPLE_TEXT } from './sample-text';
import type { TourSetup } from './tour';

/** It has a preview and lyrics, and is first in the album. */
export const FEATURED_SONG = { id: 'akatonbo', title: { ja: '赤とんぼ', en: 'Akatonbo' } };

const REACTIONS_BY_SONG: Record<string, ReactionType[]> = {
  'minato-no-yoko-yokohama-yokosuka': ['no_response'],
  'nagasaki-wa-kyo-mo-ame-datta': ['smiled', 'sang_along', 'teared_up', 'calm', 'no_response'],
  'ue-o-muite-aruko': ['smiled', 'sang_along'],
  'hamabe-no-uta': ['calm', 'calm'],
  furusato: ['sang_along', 'teared_up'],
  [FEATURED_SONG.id]: ['smiled', 'smiled'],
};

/** The owner of a family that has no other member and no records. */
export function createEmptyFamily({ server, language }: TourSetup, { isPremium = false } = {}) {
  const { personName, ownerName } = SAMPLE_TEXT[language];
  return createOwner(server, {
    person: { name: personName, hometownRegion: 'JP-20', youthRegion: 'JP-14' },
    displayName: ownerName,
    isPremium,
  });
}

export async function createFamilyWithoutQuota(setup: TourSetup) {
  const owner = await createEmptyFamily(setup);
  await exhaustSearchQuota(setup.server, owner);
  return owner;
}

/** The owner of a Premium family with a second member, an album, messages and a hidden song. */
export async function createActiveFamily(setup: TourSetup) {
  const text = SAMPLE_TEXT[setup.language];
  const owner = await createEmptyFamily(setup, { isPremium: true });
  const member = await addMember(setup.server, owner, text.memberName);

  await requireSuccess(member.post('/talk', { text: text.longPersonMessage, forPersonMode: true }));
  for (const [songId, types] of Object.entries(REACTIONS_BY_SONG)) {
    for (const type of types) await requireSuccess(postReaction(member, { songId, type }));
  }
  await requireSuccess(
    postReaction(owner, { songId: FEATURED_SONG.id, type: 'sang_along', note: text.note }),
  );
  await requireSuccess(owner.post('/talk', { text: text.shortPersonMessage, forPersonMode: true }));
  await requireSuccess(owner.put('/hidden-songs/kimi-wa-kokoro-no-tsuma-dakara'));
  return owner;
}
