import { sql } from 'kysely';

export const membersSchema = sql`
  create index families_deleted on families (deleted_at) where deleted_at is not null;
  create index idempotency_records_family on idempotency_records (family_id);

  -- Every name under which a family has known a user. It outlives a rename, a removal and the end of a link,
  -- so that deleting the account finds each copy of those names.
  create table user_aliases (
    user_id uuid not null references users on delete cascade,
    family_id uuid not null references families on delete cascade,
    source_id uuid not null,
    name text not null,
    primary key (user_id, source_id, name)
  );
  create index user_aliases_family on user_aliases (family_id);

  create function record_member_alias() returns trigger language plpgsql as $$
  begin
    insert into user_aliases (user_id, family_id, source_id, name)
    values (new.user_id, new.family_id, new.id, new.name) on conflict do nothing;
    return null;
  end $$;
  create trigger members_record_alias after insert or update of user_id, name on members
    for each row when (new.user_id is not null) execute function record_member_alias();

  create function record_relative_alias() returns trigger language plpgsql as $$
  begin
    insert into user_aliases (user_id, family_id, source_id, name)
    values (new.relative_user_id, new.family_id, new.id, new.relative_name) on conflict do nothing;
    return null;
  end $$;
  create trigger family_links_record_alias after insert or update of relative_user_id, relative_name on family_links
    for each row when (new.relative_user_id is not null) execute function record_relative_alias();

  -- The ledger stays append-only, except that deleting an account replaces counterparty_name.
  drop trigger transactions_append_only on transactions;
  create trigger transactions_no_delete before delete on transactions
    for each row execute function reject_ledger_change();
  create trigger transactions_no_update before update on transactions
    for each row when (
      new.counterparty_name is not distinct from old.counterparty_name
      or to_jsonb(new) - 'counterparty_name' <> to_jsonb(old) - 'counterparty_name'
    ) execute function reject_ledger_change();
`;
