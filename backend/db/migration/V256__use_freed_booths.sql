alter table booking
  -- Set when a walk-in takes a no-show's booth. `end_at` is then cut short, so that the two never overlap.
  add column planned_end_at timestamptz,
  -- Set when it changes booths after its start. It is then never a no-show.
  add column excused boolean not null default false,
  drop constraint booking_cancelled_for_check,
  add constraint ck_booking_cancelled_for
    check (cancelled_for in ('member', 'closure', 'out_of_order', 'membership', 'booth_taken')) not valid;

alter table booking_wait
  -- The refusal that kept its member from the slot when that was free.
  add column passed_over text,
  add column retry_at timestamptz;
create index idx_booking_wait_retry on booking_wait (retry_at) where retry_at is not null;
-- A waiter may already stand beside a free slot.
update booking_wait set retry_at = '2000-01-01';

alter table facility_outage add column label text not null default '';

-- Confirmations still to be written. Rows are only added and removed, so a booking never waits for the sweep.
create table booking_confirmation (
  id bigint generated always as identity primary key,
  booking_id uuid not null,
  by_staff boolean not null,
  due_at timestamptz not null
);
create index idx_booking_confirmation_due on booking_confirmation (due_at);

-- Staff's own wording. A kind with no row has the wording that the server ships, as version 0.
create table booth_caution (
  type text primary key,
  texts jsonb not null,
  version integer not null
);

create table caution_reading (
  member_id uuid not null references member,
  type text not null,
  version integer not null,
  read_at timestamptz not null,
  primary key (member_id, type)
);
