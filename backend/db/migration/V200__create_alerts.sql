create table alert (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  -- What it is about, such as a gate's or a payment's id.
  subject text not null,
  location_id uuid references location,
  member_id uuid references member,
  -- One sentence in each language, as it read when the alert was raised.
  texts jsonb not null,
  created_at timestamptz not null,
  -- When its cause went away.
  cleared_at timestamptz
);
create unique index uq_alert_standing on alert (kind, subject) where cleared_at is null;
