import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table memory_cards (
      id uuid primary key default gen_random_uuid(),
      sequence bigint generated always as identity,
      family_id uuid not null references families on delete cascade,
      song_id text not null references songs on delete cascade,
      language text not null check (language in ('ja', 'en')),
      status text not null check (status in ('pending', 'ready', 'failed')),
      story text,
      questions text[] not null default '{}',
      setting jsonb not null,
      regen_count integer not null default 0,
      created_at timestamptz not null default now(),

      job_id uuid unique,
      requested_setting jsonb not null,
      requested_at timestamptz not null default now(),
      is_regeneration boolean not null,
      lease_expires_at timestamptz,

      unique (family_id, song_id, language),
      check ((status = 'pending') = (job_id is not null))
    );
    create index on memory_cards (family_id, language, sequence);
    create index on memory_cards (song_id);
    create index on memory_cards (requested_at) where status = 'pending';
  `.execute(database);
}
