import { sql } from 'kysely';

export const goalsSchema = sql`
  create table goals (
    id uuid primary key,
    sequence bigint generated always as identity,
    family_id uuid not null references families on delete cascade,
    member_id uuid not null,
    title text not null,
    icon text not null,
    photo_id uuid,
    target bigint not null check (target > 0),
    target_date date,
    saved bigint not null default 0,
    redemption_request_id uuid,
    created_at timestamptz not null,
    reached_at timestamptz,
    redeemed_at timestamptz,
    closed_at timestamptz,
    constraint goals_saved_within_target check (saved between 0 and target),
    constraint goals_closed_is_empty check (closed_at is null or saved = 0),
    constraint goals_frozen_is_full check (redemption_request_id is null or saved = target)
  );
  create index goals_family on goals (family_id, sequence);
  create index goals_open on goals (family_id, sequence) where closed_at is null;

  create table goal_parts (
    goal_id uuid not null references goals on delete cascade,
    member_id uuid not null references members on delete cascade,
    coins bigint not null default 0 check (coins >= 0),
    chip_in_coins bigint not null default 0 check (chip_in_coins >= 0),
    sort_index integer,
    celebrated_target bigint not null default 0,
    primary key (goal_id, member_id)
  );
  create index goal_parts_member on goal_parts (member_id);

  alter table transactions add column is_chip_in boolean not null default false;
`;
