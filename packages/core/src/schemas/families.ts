import { z } from 'zod';
import { LIMITS } from '../limits';
import { REGIONS } from '../regions';
import { normalizeCode } from '../rules/code-input';
import { createTextSchema, nameSchema, timeZoneSchema } from './common';
import { entitlementSchema } from './plans';

export const roleSchema = z.enum(['owner', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const textScaleSchema = z.enum(['large', 'xlarge']);
export type TextScale = z.infer<typeof textScaleSchema>;

export const regionSchema = z.enum(REGIONS);
export const birthYearSchema = z.int().min(LIMITS.minBirthYear).max(LIMITS.maxBirthYear);

export const personSchema = z.object({
  name: nameSchema,
  birthYear: birthYearSchema,
  hometownRegion: regionSchema,
  youthRegion: regionSchema.nullable(),
  /** The size that a member's device starts with. */
  textScale: textScaleSchema,
});
export type Person = z.infer<typeof personSchema>;

export const updatePersonRequestSchema = personSchema.partial();
export type UpdatePersonRequest = z.infer<typeof updatePersonRequestSchema>;

/** `displayName` is the member's own name. */
export const createFamilyRequestSchema = z.object({
  person: personSchema.partial({ youthRegion: true, textScale: true }),
  timeZone: timeZoneSchema,
  displayName: nameSchema.optional(),
});
export type CreateFamilyRequest = z.infer<typeof createFamilyRequestSchema>;

export const joinFamilyRequestSchema = z.object({
  code: createTextSchema(1, 32).overwrite(normalizeCode),
  displayName: nameSchema.optional(),
});
export type JoinFamilyRequest = z.infer<typeof joinFamilyRequestSchema>;

export const memberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  role: roleSchema,
  joinedAt: z.string(),
});
export type Member = z.infer<typeof memberSchema>;

export const familySchema = z.object({
  id: z.string(),
  /** Null once it has expired, until a member renews it. */
  inviteCode: z.string().nullable(),
  person: personSchema,
  members: z.array(memberSchema),
  entitlement: entitlementSchema,
});
export type Family = z.infer<typeof familySchema>;
