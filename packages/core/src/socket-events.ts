import type { MemoryCard } from './schemas/cards';
import type { TalkPost } from './schemas/talk';

/** Events that the server sends to a family's room. Clients send none: all writes use HTTP. */
export interface FamilyEvents {
  'talk:posted': (post: TalkPost) => void;
  'talk:updated': (post: TalkPost) => void;
  'talk:deleted': (event: { postIds: string[] }) => void;
  'album:changed': (event: { songId: string }) => void;
  'card:changed': (card: MemoryCard) => void;
  /** A song's takes or hidden mark changed, or a family song was added or deleted. */
  'song:changed': (event: { songId: string }) => void;
  /** The profile, members, invite code, plan or quota changed. */
  'family:changed': () => void;
}

/** The handshake's `auth` object. A refusal's `Error.message` is an API error code. */
export interface SocketAuth {
  token: string;
}
