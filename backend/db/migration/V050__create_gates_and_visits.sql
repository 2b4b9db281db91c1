create table gate (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references location,
  name text not null,
  key_hash text not null constraint uq_gate_key unique,
  created_at timestamptz not null,
  last_heard_at timestamptz,
  revoked_at timestamptz
);
create index idx_gate_location on gate (location_id);

create table visit (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references member,
  location_id uuid not null references location,
  entry_at timestamptz not null,
  exit_at timestamptz
);
create unique index uq_visit_open on visit (member_id) where exit_at is null;
create index idx_visit_member on visit (member_id, entry_at);
