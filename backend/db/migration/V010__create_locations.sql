create table location (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity,
  code text not null constraint uq_location_code unique,
  name text not null,
  area text not null,
  lat double precision not null,
  lng double precision not null,
  time_zone text not null,
  capacity integer not null check (capacity > 0),
  open_hours jsonb not null,
  closed_dates jsonb not null,
  simulated boolean not null default false,
  -- Moves with every change to the gym or to one of its facilities.
  version integer not null default 1
);

create table facility (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity,
  location_id uuid not null references location,
  type text not null check (type in ('machines', 'self_esthetic', 'hair_removal', 'whitening', 'nail', 'massage_chair', 'golf')),
  name text not null,
  bookable boolean not null,
  slot_minutes integer not null check (slot_minutes in (10, 15, 20, 30, 60)),
  check (type <> 'machines' or not bookable)
);
create index idx_facility_location on facility (location_id);
