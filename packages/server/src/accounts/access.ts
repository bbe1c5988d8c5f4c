import { TIME_ZONE_HEADER, timeZoneSchema } from '@anouta/core';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { Caller, Member } from './caller';
import type { ActiveSession } from './session-queries';
import { authenticateAccessToken } from './session-rules';

/** The access check of routes that any signed-in user may call. */
export async function requireUser(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Caller & ActiveSession> {
  const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const session = await authenticateAccessToken(context, accessToken);
  await context.rateLimiter.consume('requestsPerUser', session.userId);
  return {
    ...session,
    timeZone: timeZoneSchema.optional().safeParse(request.headers[TIME_ZONE_HEADER]).data,
    baseUrl: context.settings.publicUrl ?? `${request.protocol}://${request.host}`,
  };
}

/** The access check of routes that read or change a family's data. */
export async function requireMember(
  context: ServerContext,
  request: FastifyRequest,
): Promise<Member> {
  const { familyId, role, ...caller } = await requireUser(context, request);
  if (!familyId || !role) throw createFamilyRequiredError();
  return { ...caller, familyId, role };
}

export function createFamilyRequiredError(): ApiError {
  return new ApiError('family_required', 'The user is not a member of a family.');
}
