create table membership (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references member constraint uq_membership_member unique,
  state text not null check (state in ('pending_payment', 'active', 'cancel_scheduled', 'ended', 'suspended')),
  started_at timestamptz,
  current_period_end timestamptz,
  -- When it ends if nothing more happens: set while cancel_scheduled or suspended.
  ends_at timestamptz,
  -- Moves with every change, so that a write decided on an older reading is refused.
  version integer not null default 1
);
