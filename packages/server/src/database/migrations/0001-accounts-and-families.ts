import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table families (
      id uuid primary key default gen_random_uuid(),
      invite_code text not null unique,
      invite_code_expires_at timestamptz not null,
      time_zone text not null,
      quota_month text not null,
      quota_search_count integer not null default 0,
      created_at timestamptz not null default now()
    );

    create table person_profiles (
      family_id uuid primary key references families on delete cascade,
      name text not null,
      birth_year integer not null,
      hometown_region text not null,
      youth_region text,
      text_scale text not null default 'large'
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      apple_subject text unique,
      display_name text not null default '',
      has_used_trial boolean not null default false,
      created_at timestamptz not null default now()
    );

    create table memberships (
      user_id uuid primary key references users on delete cascade,
      family_id uuid not null references families on delete cascade,
      role text not null check (role in ('owner', 'member')),
      joined_at timestamptz not null default clock_timestamp()
    );
    create index on memberships (family_id);
    create unique index memberships_one_owner on memberships (family_id) where role = 'owner';

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      generation integer not null default 0,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table subscriptions (
      user_id uuid not null references users on delete cascade,
      source text not null check (source in ('store', 'operator')),
      transaction_id text unique,
      expires_at timestamptz not null,
      primary key (user_id, source)
    );

    create table trials (
      family_id uuid primary key references families on delete cascade,
      transaction_id text not null unique,
      expires_at timestamptz not null
    );

    -- The layouts of these two tables are set by rate-limiter-flexible and the socket.io adapter.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create unlogged table socket_io_attachments (
      id bigserial unique,
      created_at timestamptz default now(),
      payload bytea
    );
  `.execute(database);
}
