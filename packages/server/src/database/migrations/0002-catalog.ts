import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table catalog_state (
      revision integer primary key,
      built_in_digest text not null
    );
    insert into catalog_state values (0, '');

    create table media (
      id text primary key,
      media_type text not null,
      bytes bytea not null
    );
    -- Audio and images are compressed already.
    alter table media alter bytes set storage external;

    create table melodies (
      id text primary key,
      score json not null,
      score_hash text not null generated always as (md5(score::text)) stored,
      composer text,
      is_built_in boolean not null default false
    );

    create table songs (
      id text primary key,
      family_id uuid references families on delete cascade,
      added_by uuid references users on delete set null,
      title text not null,
      reading text,
      title_en text,
      aliases text[] not null default '{}',
      artist text not null default '',
      artist_reading text,
      artist_en text,
      year integer,
      genre text not null default 'other',
      tags text[] not null default '{}',
      popularity_rank integer not null default 1000000,
      lyrics jsonb not null default '[]',
      melody_id text references melodies on delete set null,
      melody_path text,
      preview_url text,
      preview_media_id text references media,
      artwork_url text,
      artwork_media_id text references media,
      rights text,
      is_built_in boolean not null default false,
      imported_fields text[] not null default '{}',
      is_retired boolean not null default false,
      has_preview boolean not null generated always as (
        coalesce(melody_id, preview_url, preview_media_id) is not null
      ) stored,
      is_suggestible boolean not null generated always as (
        family_id is null and not is_retired and genre <> 'military'
      ) stored
    );
    create index on songs (family_id) where family_id is not null;
    create index on songs (added_by) where added_by is not null;
    create index on songs (melody_id) where melody_id is not null;
    create index on songs (preview_media_id) where preview_media_id is not null;
    create index on songs (artwork_media_id) where artwork_media_id is not null;
    create index songs_by_year on songs (year, popularity_rank, id) where is_suggestible;
    create index songs_with_preview_by_year on songs (year, popularity_rank, id)
      where is_suggestible and has_preview;
    create index songs_with_melody on songs (popularity_rank, id)
      where is_suggestible and melody_id is not null;
    create index songs_with_tags on songs (popularity_rank) where tags <> '{}';
  `.execute(database);
}
