create table challenge (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity,
  version integer not null default 1,
  kind text not null,
  title jsonb not null,
  target integer not null,
  active boolean not null
);

create table prize (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity,
  version integer not null default 1,
  name jsonb not null,
  claim jsonb not null,
  is_prize boolean not null,
  stock integer not null check (stock >= 0),
  weight integer not null check (weight >= 0)
);

create table ticket (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  member_id uuid not null references member,
  earned_for text not null,
  -- The day of the challenge or the roll, and which of that day's three challenge tickets this is.
  date date not null,
  slot integer check (slot between 1 and 3),
  -- Neither this nor prize_id is a reference: staff may remove them, and the ticket stands.
  challenge_id uuid,
  -- The logs that earned it, which cannot earn again under another date.
  log_ids uuid[] not null,
  earned_at timestamptz not null,
  drawn_at timestamptz,
  prize_id uuid,
  -- The prize's name and claim as they read when it was won.
  prize jsonb,
  claim_code text constraint uq_ticket_claim_code unique,
  handed_over_at timestamptz,
  constraint uq_ticket_slot unique (member_id, date, slot),
  constraint uq_ticket_challenge unique (member_id, date, challenge_id)
);
create index idx_ticket_member on ticket (member_id, position);
create index idx_ticket_unused on ticket (member_id, position) where drawn_at is null;
create index idx_ticket_won on ticket (position) where prize_id is not null;
create index idx_ticket_waiting on ticket (position) where prize_id is not null and handed_over_at is null;

create table player (
  member_id uuid primary key references member,
  -- Days up to this one can earn nothing more.
  judged_through date,
  position integer not null default 0,
  last_roll_date date,
  last_dice integer,
  lap_ticket_id uuid
);
