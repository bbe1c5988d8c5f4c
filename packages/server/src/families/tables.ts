import type { Region, Role, TextScale } from '@anouta/core';
import type { Generated } from 'kysely';

export interface FamilyTables {
  families: {
    id: Generated<string>;
    inviteCode: string;
    inviteCodeExpiresAt: Date;
    /** Used for the quota month when a request names no time zone. */
    timeZone: string;
    /** The first day (YYYY-MM-01) of the month that `quotaSearchCount` belongs to. */
    quotaMonth: string;
    quotaSearchCount: Generated<number>;
    createdAt: Generated<Date>;
  };
  personProfiles: {
    familyId: string;
    name: string;
    birthYear: number;
    hometownRegion: Region;
    youthRegion: Region | null;
    textScale: Generated<TextScale>;
  };
  memberships: { userId: string; familyId: string; role: Role; joinedAt: Generated<Date> };
}
