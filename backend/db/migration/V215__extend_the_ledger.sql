alter table membership
  drop constraint membership_state_check,
  add constraint membership_state_check check (state in ('pending_payment', 'active', 'cancel_scheduled', 'ended', 'suspended', 'paused')) not valid,
  -- Set from when a pause is asked for until it is over.
  add column pause_until timestamptz,
  -- When to say that a pause is ending, or that a card is still missing.
  add column reminder_at timestamptz,
  add column complimentary boolean not null default false,
  -- The card on file is not to be charged unless the member is present.
  add column card_disputed boolean not null default false,
  -- The disputes that stopped the membership, and whether it was to end with its period anyway.
  add column stopped_by jsonb,
  add column barred_at timestamptz;

alter table payment
  drop constraint payment_state_check,
  add constraint payment_state_check check (state in ('pending', 'paid', 'failed', 'refunded', 'disputed')) not valid,
  -- Null on the payments of 1.0.0, which count as paid when they were made.
  add column paid_at timestamptz,
  add column disputed_at timestamptz,
  add column dispute_outcome text check (dispute_outcome in ('won', 'lost')),
  add column tax_percent integer not null default 10;
-- A 1.0.0 process that still runs knows no pause, bar or price change. It does not name this column, so it can
-- no longer record an attempt, and it never calls the gateway without one.
alter table payment alter column tax_percent drop default;
create index idx_payment_dated on payment (coalesce(paid_at, created_at), id);
create index idx_payment_refunded on payment (refunded_at, id) where refunded_at is not null;
create index idx_payment_unusual on payment (state, coalesce(paid_at, created_at), id) where state <> 'paid';

alter table membership_event
  drop constraint membership_event_event_check,
  -- Of a credit that staff gave.
  add column amount integer;

alter table referral
  drop constraint referral_state_check,
  add constraint referral_state_check check (state in ('pending', 'rewarded', 'withdrawn')) not valid;

create table price_change (
  id uuid primary key default gen_random_uuid(),
  price integer not null check (price > 0),
  currency text not null,
  starts_at timestamptz not null constraint uq_price_change_start unique,
  created_at timestamptz not null
);

-- A keyed hash of each verified address and phone number of a barred person. It outlives their account.
create table barred_contact (
  key text not null,
  member_id uuid not null references member,
  primary key (key, member_id)
);
create index idx_barred_contact_member on barred_contact (member_id);
