create table booking (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references member,
  facility_id uuid not null references facility,
  start_at timestamptz not null,
  end_at timestamptz not null,
  state text not null check (state in ('booked', 'cancelled', 'attended', 'no_show')),
  created_at timestamptz not null
);
create unique index uq_booking_slot on booking (facility_id, start_at) where state <> 'cancelled';
create index idx_booking_member on booking (member_id, start_at);
