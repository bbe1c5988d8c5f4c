import type { TalkPost } from '@anouta/core';
import type { Generated } from 'kysely';

export interface TalkTables {
  talkPosts: {
    id: Generated<string>;
    familyId: string;
    authorId: string | null;
    kind: TalkPost['kind'];
    text: Generated<string>;
    reactionId: string | null;
    forPersonMode: Generated<boolean>;
    createdAt: Date;
    sequence: Generated<string>;
  };
  /** Ids of deleted reactions and messages. A delayed duplicate request must not recreate them. */
  tombstones: { familyId: string; id: string; deletedAt: Date };
}
