import type { Role } from '@anouta/core';

/** The authenticated sender of a request. */
export interface Caller {
  userId: string;
  sessionId: string;
  /** The device's time zone, if the request named a valid one. */
  timeZone: string | undefined;
  /** The server's address as this client reaches it, for absolute URLs in the response. */
  baseUrl: string;
}

export interface Member extends Caller {
  familyId: string;
  role: Role;
}
