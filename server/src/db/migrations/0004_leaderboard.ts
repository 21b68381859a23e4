import { sql } from 'kysely';

export const leaderboardSchema = sql`
  -- Sums of the ledger's earned rows. Only the trigger below writes here, in the ledger's own transaction.
  create table earning_totals (
    member_id uuid not null references members on delete cascade,
    period text not null check (period in ('week', 'month', 'all')),
    start_date date not null,
    family_id uuid not null,
    coins bigint not null,
    task_count integer not null,
    entry_count integer not null,
    primary key (member_id, period, start_date)
  ) with (fillfactor = 70);
  create index earning_totals_family on earning_totals (family_id, period, start_date);

  -- A completion writes several rows. Its first row counts the task, and the first row of a reversal uncounts it.
  create function get_task_count_change(cause_type text, entry_index integer, is_reversal boolean)
  returns integer language sql immutable as $$
    select case when cause_type <> 'completion' or entry_index <> 0 then 0 when is_reversal then -1 else 1 end
  $$;

  create function update_earning_totals() returns trigger language plpgsql as $$
  begin
    insert into earning_totals as totals (member_id, period, start_date, family_id, coins, task_count, entry_count)
    select member_id, period, start_date, family_id,
      sum(coins), sum(get_task_count_change(cause_type, entry_index, is_reversal)), count(*)
    from inserted_rows cross join lateral (values
      ('week', date_trunc('week', earned_on::timestamp)::date),
      ('month', date_trunc('month', earned_on::timestamp)::date),
      ('all', date '1900-01-01')
    ) as periods (period, start_date)
    where earned_on is not null
    group by member_id, period, start_date, family_id
    on conflict (member_id, period, start_date) do update set
      coins = totals.coins + excluded.coins,
      task_count = totals.task_count + excluded.task_count,
      entry_count = totals.entry_count + excluded.entry_count;
    return null;
  end $$;
  create trigger transactions_earning_totals after insert on transactions
    referencing new table as inserted_rows for each statement execute function update_earning_totals();

  -- A cache that reads fill. Any row can be deleted at any time.
  create table leaderboard_summaries (
    family_id uuid not null references families on delete cascade,
    period text not null check (period in ('week', 'month')),
    cache_key text not null,
    member_summaries jsonb not null,
    primary key (family_id, period)
  );

  -- A row exists while the billing service, not the operator, is the source of a family's Premium.
  create table subscriptions (
    family_id uuid primary key references families on delete cascade,
    next_check_at timestamptz not null
  );
  create index subscriptions_due on subscriptions (next_check_at);

  alter table families add column last_digest_at timestamptz;
  create index families_digest_due on families (time_zone, (coalesce(last_digest_at, created_at)))
    where deleted_at is null;
`;
