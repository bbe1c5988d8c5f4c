import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table search_events (
      id uuid primary key default gen_random_uuid(),
      family_id uuid not null references families on delete cascade,
      user_id uuid not null references users on delete cascade,
      type text not null check (type in ('hum', 'text', 'voice_person')),
      query text,
      status text not null check (status in ('matched', 'no_match', 'failed')),
      candidates jsonb not null,
      clip_digest text,
      created_at timestamptz not null
    );
    create index on search_events (family_id, clip_digest);
    create index on search_events (user_id);
    create index on search_events (created_at);

    create table takes (
      id uuid primary key,
      family_id uuid not null references families on delete cascade,
      song_id text not null references songs on delete cascade,
      singer_id uuid not null references users on delete cascade,
      source text not null check (source in ('sung', 'hum')),
      pitch_line json not null,
      recording bytea,
      recording_media_type text,
      created_at timestamptz not null,
      sequence bigserial,
      check ((recording is null) = (recording_media_type is null))
    );
    alter table takes alter recording set storage external;
    create index on takes (family_id, song_id);
    create index on takes (song_id);
    create index on takes (singer_id);
  `.execute(database);
}
