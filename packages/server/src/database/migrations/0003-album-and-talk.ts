import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table album_entries (
      family_id uuid not null references families on delete cascade,
      song_id text not null references songs on delete cascade,
      added_by uuid references users on delete set null,
      added_at timestamptz not null,
      activity_sequence bigserial,
      primary key (family_id, song_id)
    );
    create index on album_entries (family_id, activity_sequence);
    create index on album_entries (song_id);
    create index on album_entries (added_by);

    create table reactions (
      id uuid primary key,
      family_id uuid not null,
      song_id text not null,
      type text not null,
      note text,
      author_id uuid references users on delete set null,
      at timestamptz not null,
      foreign key (family_id, song_id) references album_entries on delete cascade
    );
    create index on reactions (family_id, song_id, at) include (type);
    create index on reactions (family_id, type, song_id);
    create index on reactions (author_id);

    create table talk_posts (
      id uuid primary key default gen_random_uuid(),
      family_id uuid not null references families on delete cascade,
      author_id uuid references users on delete set null,
      kind text not null check (kind in ('reaction', 'message', 'member_joined')),
      text text not null default '',
      reaction_id uuid unique references reactions on delete cascade,
      for_person_mode boolean not null default false,
      created_at timestamptz not null,
      sequence bigserial,
      check ((kind = 'reaction') = (reaction_id is not null))
    );
    create index on talk_posts (family_id, sequence);
    create index talk_posts_for_person on talk_posts (family_id, sequence) where for_person_mode;
    create index on talk_posts (author_id);

    create table tombstones (
      family_id uuid not null references families on delete cascade,
      id uuid not null,
      deleted_at timestamptz not null,
      primary key (family_id, id)
    );

    create table hidden_songs (
      family_id uuid not null references families on delete cascade,
      song_id text not null references songs on delete cascade,
      hidden_at timestamptz not null default now(),
      primary key (family_id, song_id)
    );
    create index on hidden_songs (song_id);
  `.execute(database);
}
