create extension if not exists btree_gist;

create table booking (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references member,
  facility_id uuid not null references facility,
  start_at timestamptz not null,
  end_at timestamptz not null,
  -- Stays 'booked' for an hour after the start; until then attendance is read from the visits.
  state text not null check (state in ('booked', 'cancelled', 'attended', 'no_show')),
  cancelled_for text check (cancelled_for in ('member', 'closure', 'out_of_order', 'membership')),
  -- Set while the member is suspended.
  release_at timestamptz,
  moves integer not null default 0,
  created_at timestamptz not null
);
create unique index uq_booking_slot on booking (facility_id, start_at) where state <> 'cancelled';
-- Bookings made under different slot lengths can overlap without sharing a start.
alter table booking add constraint ex_booking_overlap
  exclude using gist (facility_id with =, tstzrange(start_at, end_at) with &&) where (state = 'booked');
create index idx_booking_member on booking (member_id, start_at);
create index idx_booking_cancelled on booking (facility_id, start_at) where state = 'cancelled';
create index idx_booking_unsettled on booking (start_at) where state = 'booked';
create index idx_booking_release on booking (release_at) where state = 'booked' and release_at is not null;

-- Moves with each of a member's bookings, waits and changes of membership, so that a write decided on an older reading is refused.
create table booking_guard (
  member_id uuid primary key,
  version integer not null
) with (fillfactor = 80);

create table booking_wait (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  member_id uuid not null references member,
  location_id uuid not null references location,
  type text not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  -- The start less the member's notice.
  lapses_at timestamptz not null,
  constraint uq_booking_wait unique (member_id, location_id, type, start_at)
);
create index idx_booking_wait_slot on booking_wait (location_id, type, start_at, position);
create index idx_booking_wait_lapse on booking_wait (lapses_at);

create table facility_outage (
  id uuid primary key default gen_random_uuid(),
  facility_id uuid not null references facility,
  start_at timestamptz not null,
  end_at timestamptz not null,
  note text not null,
  check (start_at < end_at)
);
create index idx_facility_outage on facility_outage (facility_id, end_at);
