import { sql } from 'kysely';

export const notificationsSchema = sql`
  alter table notifications add column detail_lines jsonb not null default '[]';
  create index notifications_pending on notifications (id) where is_push_pending or is_email_pending;
  create index notifications_age on notifications (created_at);

  create table devices (
    id uuid primary key,
    session_id uuid not null references sessions on delete cascade,
    push_token text not null unique,
    platform text not null
  );
  create index devices_session on devices (session_id);

  create table deliveries (
    id bigint generated always as identity primary key,
    member_id uuid not null,
    notification_id bigint not null,
    channel text not null check (channel in ('push', 'email')),
    device_id uuid references devices on delete cascade,
    attempt_count integer not null default 0,
    next_attempt_at timestamptz not null,
    foreign key (member_id, notification_id) references notifications on delete cascade,
    check ((channel = 'push') = (device_id is not null))
  );
  create index deliveries_due on deliveries (channel, attempt_count, id, next_attempt_at);
  create index deliveries_notification on deliveries (member_id, notification_id);
  create index deliveries_device on deliveries (device_id);

  create table birthday_reminders (
    member_id uuid primary key references members on delete cascade,
    last_sent_date date not null
  );
  create index members_birthday on members ((extract(month from birthday) * 100 + extract(day from birthday)))
    where birthday is not null;

  create table task_reminders (
    task_id uuid primary key references tasks on delete cascade,
    family_id uuid not null,
    check_at timestamptz not null
  );
  create index task_reminders_family on task_reminders (family_id);
  create index task_reminders_due on task_reminders (check_at);

  -- check_at depends on the task and the time zone. A past value makes the next job run recalculate it.
  create function invalidate_task_reminder() returns trigger language plpgsql as $$
  begin
    insert into task_reminders (task_id, family_id, check_at) values (new.id, new.family_id, 'epoch')
    on conflict (task_id) do update set check_at = 'epoch';
    return null;
  end $$;
  create trigger tasks_invalidate_reminder
    after insert or update of due_time, start_date, recurrence, weekdays, assignee_id, rotation_ids, is_proposed
    on tasks for each row when (new.due_time is not null) execute function invalidate_task_reminder();

  create function invalidate_family_task_reminders() returns trigger language plpgsql as $$
  begin
    update task_reminders set check_at = 'epoch' where family_id = new.id;
    return null;
  end $$;
  create trigger families_invalidate_task_reminders after update of time_zone on families
    for each row execute function invalidate_family_task_reminders();
`;
