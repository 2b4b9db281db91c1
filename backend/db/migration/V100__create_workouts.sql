-- A deleted log keeps its row, emptied, so that a late replay of it meets the primary key.
create table workout (
  member_id uuid not null references member,
  id uuid not null,
  date date not null,
  arrival bigint generated always as identity,
  received_at timestamptz not null,
  deleted_at timestamptz,
  -- Not a reference: staff may remove a program while a phone still holds a log of it.
  program_id uuid,
  entries jsonb not null,
  primary key (member_id, id)
);
create index idx_workout_history on workout (member_id, date, arrival) where deleted_at is null;
