import { sql } from 'kysely';

export const foundationSchema = sql`
  create table users (
    id uuid primary key,
    email text not null unique,
    language text not null,
    created_at timestamptz not null
  );

  create table families (
    id uuid primary key,
    name text not null,
    currency_code text not null,
    coin_rate_scaled bigint not null check (coin_rate_scaled > 0),
    time_zone text not null,
    language text not null,
    plan text not null check (plan in ('free', 'premium')),
    premium_lapsed_at timestamptz,
    owner_id uuid references users on delete set null,
    pin_hash text not null,
    pin_failure_count integer not null default 0,
    pin_locked_until timestamptz,
    streak_basis text not null default 'approval',
    task_pauses jsonb not null default '[]',
    leaderboard_default_view text,
    created_at timestamptz not null,
    deleted_at timestamptz
  );
  create index families_owner on families (owner_id);

  create table members (
    id uuid primary key,
    sequence bigint generated always as identity,
    family_id uuid not null references families on delete cascade,
    user_id uuid unique references users on delete set null,
    name text not null,
    role text not null check (role in ('parent', 'child', 'adult')),
    has_parent_rights boolean not null,
    birthday date,
    avatar_photo_id uuid,
    color_index integer not null,
    language text not null,
    spendable bigint not null default 0 check (spendable >= 0),
    held bigint not null default 0 check (held >= 0),
    savings bigint not null default 0 check (savings between 0 and 1000000000000),
    goal_balance bigint not null default 0 check (goal_balance between 0 and 1000000000000),
    lifetime_earned bigint not null default 0 check (lifetime_earned >= 0),
    save_percent integer not null default 20 check (save_percent between 0 and 100),
    interest_basis_points integer not null default 0 check (interest_basis_points between 0 and 2000),
    interest_period text not null default 'monthly',
    interest_on_goals boolean not null default false,
    savings_locked boolean not null default false,
    starred_goal_id uuid,
    daily_spend_limit bigint,
    transfer_cap bigint,
    streak_days integer not null default 0,
    last_completion_date date,
    is_on_leaderboard boolean,
    created_at timestamptz not null,
    removed_at timestamptz,
    check (spendable + held <= 1000000000000),
    check (role = 'adult' or has_parent_rights = (role = 'parent'))
  ) with (fillfactor = 70);
  create index members_family on members (family_id);

  create table sessions (
    id uuid primary key,
    token_hash bytea not null unique,
    user_id uuid references users on delete cascade,
    member_id uuid references members on delete cascade,
    platform text not null,
    created_at timestamptz not null,
    last_used_at timestamptz not null,
    pin_unlocked_until timestamptz,
    check (user_id is not null or member_id is not null)
  );
  create index sessions_user on sessions (user_id);
  create index sessions_member on sessions (member_id);

  create table sign_in_codes (
    email text primary key,
    code_hash text not null,
    failure_count integer not null,
    expires_at timestamptz not null
  );

  create table invites (
    member_id uuid primary key references members on delete cascade,
    code_hash bytea not null unique,
    expires_at timestamptz not null
  );

  create table rate_limits (
    key_hash bytea primary key,
    hit_count integer not null,
    expires_at timestamptz not null
  );

  create table idempotency_records (
    key_hash bytea primary key,
    family_id uuid,
    request_hash bytea not null,
    response bytea not null,
    created_at timestamptz not null
  );
  create index idempotency_records_age on idempotency_records (created_at);

  create table transactions (
    id bigint generated always as identity,
    family_id uuid not null,
    member_id uuid not null references members on delete cascade,
    kind text not null,
    bucket text not null check (bucket in ('spendable', 'savings', 'goal')),
    coins bigint not null check (coins <> 0),
    goal_id uuid,
    note text not null,
    counterparty_name text,
    cause_type text not null,
    cause_id uuid not null,
    cause_key text not null,
    is_reversal boolean not null,
    entry_index integer not null,
    earned_on date,
    created_at timestamptz not null,
    primary key (member_id, id),
    check ((bucket = 'goal') = (goal_id is not null)),
    constraint transactions_one_posting_per_cause
      unique (cause_id, cause_type, cause_key, is_reversal, entry_index)
  );
  create index transactions_family_time on transactions (family_id, created_at, id);
  create index transactions_earned on transactions (family_id, earned_on) include (member_id, coins)
    where earned_on is not null;

  create function reject_ledger_change() returns trigger language plpgsql as $$
  begin
    -- Deleting a member cascades here after the member row is gone; that is the only allowed delete.
    if tg_op = 'DELETE' and not exists (select from members where id = old.member_id) then
      return old;
    end if;
    raise exception 'table transactions is append-only: % is not allowed', tg_op;
  end $$;
  create trigger transactions_append_only before update or delete on transactions
    for each row execute function reject_ledger_change();
  create trigger transactions_no_truncate before truncate on transactions
    for each statement execute function reject_ledger_change();

  create table photos (
    id uuid primary key,
    family_id uuid not null references families on delete cascade,
    uploaded_by uuid not null,
    created_at timestamptz not null,
    expires_at timestamptz
  );
  create index photos_family on photos (family_id);
  create index photos_expiry on photos (expires_at) where expires_at is not null;

  create table tasks (
    id uuid primary key,
    sequence bigint generated always as identity,
    family_id uuid not null references families on delete cascade,
    title text not null,
    icon text not null,
    reward bigint not null check (reward between 1 and 10000),
    assignee_id uuid,
    rotation_ids uuid[] not null,
    recurrence text not null,
    weekdays integer[] not null,
    start_date date not null,
    due_time text,
    checklist text[] not null,
    photo_required boolean not null,
    auto_approval_set_by uuid,
    is_proposed boolean not null,
    claimed_by uuid,
    claimed_occurrence_date date,
    created_by uuid not null,
    created_at timestamptz not null,
    schedule_changed_at timestamptz not null,
    completed_at timestamptz,
    deleted_at timestamptz
  );
  create index tasks_family on tasks (family_id, sequence);
  create index tasks_current on tasks (family_id, (coalesce(completed_at, deleted_at, 'infinity')));

  create table requests (
    id uuid primary key,
    sequence bigint generated always as identity,
    family_id uuid not null,
    member_id uuid not null references members on delete cascade,
    type text not null,
    ref_type text,
    ref_id uuid,
    coins bigint not null check (coins > 0),
    title text not null,
    icon text,
    photo_id uuid,
    status text not null default 'pending',
    created_by uuid,
    created_at timestamptz not null,
    decided_by uuid,
    decided_at timestamptz,
    decision_note text,
    approval_count integer not null default 0,
    occurrence_date date,
    done_at timestamptz,
    work_date date,
    is_backdated boolean not null default false,
    approved_on date,
    paid_coins bigint,
    save_percent integer,
    coin_rate_scaled bigint,
    sender_name text,
    message text
  );
  create index requests_family on requests (family_id, sequence);
  create index requests_pending on requests (family_id, sequence) where status = 'pending';
  create index requests_unapproved on requests (family_id, status, sequence) where status in ('rejected', 'cancelled');
  create index requests_by_type on requests (family_id, type, sequence) where type <> 'completion';
  create index requests_member_work on requests (member_id, work_date);
  create index requests_member_approvals on requests (member_id, approved_on) where approved_on is not null;
  -- The last key is null for rejected and cancelled rows and for other types; nulls never conflict.
  create unique index requests_one_completion_per_occurrence on requests (ref_id, occurrence_date,
    nullif(type = 'completion' and status in ('pending', 'approved'), false));

  create table badges (
    id uuid not null,
    member_id uuid not null references members on delete cascade,
    code text not null,
    earned_at timestamptz not null,
    primary key (member_id, code)
  );

  create table notifications (
    id bigint generated always as identity,
    member_id uuid not null references members on delete cascade,
    topic text not null,
    message_key text not null,
    message_params jsonb not null,
    deduplication_key text,
    is_push_pending boolean not null,
    is_email_pending boolean not null,
    created_at timestamptz not null,
    read_at timestamptz,
    primary key (member_id, id)
  );
  create unique index notifications_deduplication on notifications (member_id, deduplication_key)
    where deduplication_key is not null;
`;
