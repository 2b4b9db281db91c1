create table gate (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references location,
  name text not null,
  key_hash text not null constraint uq_gate_key unique,
  created_at timestamptz not null,
  last_heard_at timestamptz,
  last_heartbeat_at timestamptz,
  last_counted_at timestamptz,
  revoked_at timestamptz
);
create index idx_gate_location on gate (location_id);

-- One row a member, so issuing a code replaces the one before. The spare room keeps its many updates on one page.
create table entry_token (
  member_id uuid primary key references member,
  nonce text not null,
  issued_at timestamptz not null,
  used boolean not null,
  last_scan_at timestamptz,
  last_direction text
) with (fillfactor = 70);

-- The answers to scans that carried a scanId, kept so that a repeat gets the same one.
create table gate_scan (
  key text collate "C" primary key,
  reason text not null,
  expires_at timestamptz not null
);
create index idx_gate_scan_expiry on gate_scan (expires_at);

create table visit (
  id uuid primary key default gen_random_uuid(),
  member_id uuid references member,
  location_id uuid references location,
  entry_at timestamptz,
  exit_at timestamptz,
  closed_by text,
  -- In place of NOT NULL, which lets newer versions of PostgreSQL drop the second condition of the indexes below.
  constraint ck_visit_whole check (num_nulls(member_id, location_id, entry_at) = 0)
);
create index idx_visit_member on visit (member_id, entry_at);
-- The second condition always holds. It keeps each index from queries that do not name its column: with statistics
-- taken while the gyms were empty, the planner would otherwise walk every open visit to find a few.
create unique index uq_visit_open on visit (member_id) where exit_at is null and member_id is not null;
create index idx_visit_open_location on visit (location_id) where exit_at is null and location_id is not null;
create index idx_visit_open_age on visit (entry_at) where exit_at is null and entry_at is not null;
