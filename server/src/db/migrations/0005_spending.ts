import { sql } from 'kysely';

export const spendingSchema = sql`
  create table market_items (
    id uuid primary key,
    sequence bigint generated always as identity,
    family_id uuid not null references families on delete cascade,
    name text not null,
    icon text not null,
    price bigint not null check (price > 0),
    stock integer check (stock >= 0)
  );
  create index market_items_family on market_items (family_id);

  create table stock_reservations (
    request_id uuid primary key references requests on delete cascade,
    item_id uuid not null references market_items on delete cascade
  );
  create index stock_reservations_item on stock_reservations (item_id);

  create index requests_member_purchases on requests (member_id, created_at) where ref_type = 'marketItem';

  create table bills (
    id uuid primary key,
    sequence bigint generated always as identity,
    family_id uuid not null references families on delete cascade,
    kind text not null,
    title text not null,
    total bigint not null check (total > 0),
    recurrence text not null,
    start_date date not null,
    collected_coins bigint not null default 0,
    listed_until timestamptz,
    deleted_at timestamptz
  );
  create index bills_family on bills (family_id);
  create index bills_listed on bills (family_id, (coalesce(listed_until, 'infinity')))
    where deleted_at is null;

  create table bill_shares (
    bill_id uuid not null references bills on delete cascade,
    member_id uuid not null references members on delete cascade,
    payer_index integer not null,
    weight integer not null check (weight > 0),
    amount bigint not null check (amount > 0),
    unpaid_period_index integer not null check (unpaid_period_index >= 0),
    is_active boolean not null,
    primary key (bill_id, member_id)
  );
  create index bill_shares_member on bill_shares (member_id);
`;
