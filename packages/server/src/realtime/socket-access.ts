import { createFamilyRequiredError } from '../accounts/access';
import { findActiveSessions } from '../accounts/session-queries';
import { authenticateAccessToken, type SessionContext } from '../accounts/session-rules';
import type { Database } from '../database/connection';
import type { MemberSocket } from './socket-server';

export async function authenticateSocket(
  context: SessionContext,
  socket: MemberSocket,
): Promise<void> {
  const { token } = socket.handshake.auth;
  socket.data = await authenticateAccessToken(context, typeof token === 'string' ? token : '');
  if (!socket.data.familyId) throw createFamilyRequiredError();
}

/** Disconnects each socket whose session has ended or whose user has left its family. */
export async function disconnectStaleSockets(
  database: Database,
  sockets: MemberSocket[],
): Promise<void> {
  const sessions = await findActiveSessions(
    database,
    sockets.map(({ data }) => data.sessionId),
  );
  const familyIds = new Map(sessions.map(({ sessionId, familyId }) => [sessionId, familyId]));
  for (const socket of sockets) {
    if (familyIds.get(socket.data.sessionId) !== socket.data.familyId) socket.disconnect(true);
  }
}
