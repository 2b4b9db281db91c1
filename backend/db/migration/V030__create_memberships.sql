create table membership (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references member constraint uq_membership_member unique,
  state text not null check (state in ('pending_payment', 'active', 'cancel_scheduled', 'ended', 'suspended')),
  started_at timestamptz,
  current_period_end timestamptz,
  -- When it ends if nothing more happens: set while cancel_scheduled or suspended.
  ends_at timestamptz,
  ended_at timestamptz,
  -- Periods end a whole number of months after this, so that a short month does not move the day.
  anchor_at timestamptz,
  months_from_anchor integer not null default 0,
  periods_paid integer not null default 0,
  attempts integer not null default 0,
  price integer,
  currency text,
  credit integer not null default 0 check (credit >= 0),
  -- The gateway's reference, brand, last four digits and expiry.
  card jsonb,
  card_warning_at timestamptz,
  terms_version text,
  terms_accepted_at timestamptz,
  -- The next renewal or retry.
  charge_at timestamptz,
  suspended_at timestamptz,
  decline_reason text,
  pending_payment_id uuid,
  -- The earliest of ends_at, charge_at and card_warning_at that applies.
  due_at timestamptz,
  erased boolean not null default false,
  -- Moves with every change, so that a write decided on an older reading is refused.
  version integer not null default 1
);
create index idx_membership_due on membership (due_at) where due_at is not null;

-- The ledger: one row an attempt, written before the gateway is called. Its id is the idempotency key.
create table payment (
  id uuid primary key,
  member_id uuid not null references member,
  membership_id uuid not null,
  attempt integer not null,
  kind text not null check (kind in ('join', 'renewal', 'retry', 'recovery')),
  state text not null check (state in ('pending', 'paid', 'failed', 'refunded')),
  -- Which of the member's periods it pays for, counting from 1.
  period integer not null,
  price integer not null,
  credit_used integer not null,
  amount integer not null check (amount >= 0 and amount = price - credit_used),
  currency text not null,
  card jsonb,
  terms_version text,
  verification_url text,
  -- The membership ended while this was in flight: it buys nothing, and is refunded if it lands.
  unwanted boolean not null,
  failure text,
  period_start timestamptz,
  period_end timestamptz,
  created_at timestamptz not null,
  refund_requested_at timestamptz,
  refunded_at timestamptz,
  -- When to ask the gateway again: set while the outcome or a refund is outstanding.
  check_at timestamptz,
  constraint uq_payment_attempt unique (member_id, attempt)
);
-- A period has at most one attempt that is in flight or has succeeded.
create unique index uq_payment_period on payment (member_id, period) where state <> 'failed' and not unwanted;
create index idx_payment_check on payment (check_at) where check_at is not null;
create index idx_payment_created on payment (created_at);

create table membership_event (
  id bigint primary key generated always as identity,
  member_id uuid not null references member,
  event text not null check (event in ('joined', 'rejoined', 'recovered', 'suspended', 'cancelled', 'resumed', 'ended', 'erased')),
  from_state text not null,
  to_state text not null,
  reason text,
  note text,
  -- Set when staff acted for the member.
  staff_id uuid,
  at timestamptz not null
);
create index idx_membership_event_member on membership_event (member_id, id);
create index idx_membership_event_at on membership_event (event, at);
