import { sql } from 'kysely';

export const savingsSchema = sql`
  create table allowances (
    id uuid not null,
    member_id uuid primary key references members on delete cascade,
    family_id uuid not null,
    amount bigint not null check (amount > 0),
    period text not null check (period in ('daily', 'weekly', 'monthly')),
    start_date date not null,
    paused boolean not null,
    next_payment_date date not null,
    paid_through_date date,
    check_at timestamptz
  );
  create index allowances_family on allowances (family_id);
  create index allowances_due on allowances (check_at) where check_at is not null;

  create table interest_schedules (
    member_id uuid primary key references members on delete cascade,
    family_id uuid not null,
    next_payment_date date,
    last_payment_date date,
    total_interest bigint not null default 0,
    check_at timestamptz
  );
  create index interest_schedules_family on interest_schedules (family_id);
  create index interest_schedules_due on interest_schedules (check_at) where check_at is not null;

  -- check_at depends on the time zone. A past value makes the next job run recalculate it.
  create function invalidate_payment_checks() returns trigger language plpgsql as $$
  begin
    update allowances set check_at = 'epoch' where family_id = new.id and check_at is not null;
    update interest_schedules set check_at = 'epoch' where family_id = new.id and check_at is not null;
    return null;
  end $$;
  create trigger families_invalidate_payment_checks after update of time_zone on families
    for each row execute function invalidate_payment_checks();
`;
