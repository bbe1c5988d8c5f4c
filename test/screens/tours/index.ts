import type { Tour } from '../tour';
import { createActiveFamily, createEmptyFamily, createFamilyWithoutQuota } from '../tour-family';
import { ALBUM_STEPS } from './album';
import { BROWSING_STEPS } from './browsing';
import { EMPTY_STATE_STEPS } from './empty-states';
import { HUM_SEARCH_STEPS } from './hum-search';
import { MEMBERSHIP_STEPS } from './membership';
import { MEMORY_CARD_STEPS } from './memory-card';
import { OFFLINE_STEPS } from './offline';
import { PAYWALL_STEPS } from './paywall';
import { PERSON_MODE_STEPS, PERSON_NOTICE_STEPS } from './person-mode';
import { SETTINGS_STEPS } from './settings';
import { SETUP_STEPS } from './setup';
import { SIGN_IN_STEPS } from './sign-in';
import { TALK_STEPS } from './talk';
import { TEACHING_STEPS } from './teaching';

/** A launch costs as much as three steps, so each tour strings several subjects together. */
export const TOURS: Tour[] = [
  { name: 'sign-up', steps: [...SIGN_IN_STEPS, ...SETUP_STEPS] },
  {
    name: 'free-plan',
    createUser: createEmptyFamily,
    steps: [...BROWSING_STEPS, ...TEACHING_STEPS, ...PAYWALL_STEPS, ...EMPTY_STATE_STEPS],
  },
  {
    name: 'hum-and-album',
    createUser: createActiveFamily,
    steps: [...HUM_SEARCH_STEPS, ...ALBUM_STEPS],
  },
  {
    name: 'cards-and-talk',
    createUser: createActiveFamily,
    steps: [...MEMORY_CARD_STEPS, ...TALK_STEPS, ...OFFLINE_STEPS],
  },
  {
    name: 'settings',
    createUser: createActiveFamily,
    steps: [...SETTINGS_STEPS, ...MEMBERSHIP_STEPS],
  },
  {
    name: 'person-mode',
    createUser: createActiveFamily,
    isPersonMode: true,
    steps: PERSON_MODE_STEPS,
  },
  {
    name: 'person-notices',
    createUser: createFamilyWithoutQuota,
    isPersonMode: true,
    steps: PERSON_NOTICE_STEPS,
  },
];
