import { sql } from 'kysely';

export const communitySchema = sql`
  -- The primary key also serves History's filters, because one more index would slow every approval.
  alter table transactions drop constraint transactions_pkey, add primary key (member_id, kind, created_at, id);

  create table challenges (
    id uuid primary key,
    sequence bigint generated always as identity,
    family_id uuid not null references families on delete cascade,
    title text not null,
    target_count integer not null check (target_count > 0),
    reward bigint not null check (reward between 1 and 10000),
    end_date date not null,
    counted_request_ids uuid[] not null default '{}',
    created_at timestamptz not null,
    won_at timestamptz
  );
  create index challenges_family on challenges (family_id, sequence);
  create index challenges_winnable on challenges (family_id, end_date) where won_at is null;

  create table family_links (
    id uuid primary key,
    sequence bigint generated always as identity,
    family_id uuid not null references families on delete cascade,
    relative_user_id uuid references users on delete cascade,
    relative_name text not null,
    member_ids uuid[] not null,
    code_hash bytea unique,
    code_expires_at timestamptz not null,
    unique (relative_user_id, family_id),
    check ((relative_user_id is null) = (code_hash is not null))
  );
  create index family_links_family on family_links (family_id);
`;
