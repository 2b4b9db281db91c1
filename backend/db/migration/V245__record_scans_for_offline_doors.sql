-- A code that is still on the member's screen works until their phone says that the newer one has arrived.
alter table entry_token add column kept_nonce text, add column kept_issued_at timestamptz;

-- The gate and the code tell a scan that is sent twice from a code that opened two doors.
alter table visit add column gate_id uuid, add column code_id text, add column late_exit_at timestamptz;

-- Kept for a while, since the entry that one belongs to may still be waiting in a door that is offline.
create table exit_scan (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references member,
  location_id uuid not null,
  gate_id uuid not null,
  code_id text not null,
  scanned_at timestamptz not null
);
create index idx_exit_scan_member on exit_scan (member_id, scanned_at);
create index idx_exit_scan_age on exit_scan (scanned_at);

-- A row lives for the few seconds that staff wait for the door.
create table gate_unlock (
  id uuid primary key default gen_random_uuid(),
  gate_id uuid not null references gate,
  state text not null,
  expires_at timestamptz not null
);
