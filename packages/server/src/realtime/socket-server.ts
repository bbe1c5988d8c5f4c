import type { FamilyEvents } from '@anouta/core';
import type { Server, Socket } from 'socket.io';
import type { ActiveSession } from '../accounts/session-queries';

type NoEvents = Record<string, never>;

export type SocketServer = Server<NoEvents, FamilyEvents, NoEvents, ActiveSession>;
export type MemberSocket = Socket<NoEvents, FamilyEvents, NoEvents, ActiveSession>;
