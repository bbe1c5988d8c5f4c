import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table media (
      id uuid primary key default gen_random_uuid(),
      media_type text not null,
      bytes bytea not null
    );

    create table melodies (
      id text primary key,
      score jsonb not null,
      composer text,
      preview_media_id uuid references media on delete set null
    );

    create table songs (
      id text primary key,
      family_id uuid references families on delete cascade,
      added_by uuid references users on delete set null,
      title text not null,
      title_en text,
      artist text not null default '',
      artist_en text,
      year integer,
      genre text not null default 'other',
      melody_id text references melodies
    );
  `.execute(database);
}
