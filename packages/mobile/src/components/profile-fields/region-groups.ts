import { REGIONS, type Region } from '@anouta/core';

function getRegionRange(first: Region, last: Region): Region[] {
  return REGIONS.slice(REGIONS.indexOf(first), REGIONS.indexOf(last) + 1);
}

/** The customary grouping of prefectures, north to south. */
export const REGION_GROUPS = [
  { name: 'hokkaidoTohoku', regions: getRegionRange('JP-01', 'JP-07') },
  { name: 'kanto', regions: getRegionRange('JP-08', 'JP-14') },
  { name: 'chubu', regions: getRegionRange('JP-15', 'JP-23') },
  { name: 'kinki', regions: getRegionRange('JP-24', 'JP-30') },
  { name: 'chugokuShikoku', regions: getRegionRange('JP-31', 'JP-39') },
  { name: 'kyushuOkinawa', regions: getRegionRange('JP-40', 'JP-47') },
  { name: 'other', regions: ['abroad'] },
] as const;
