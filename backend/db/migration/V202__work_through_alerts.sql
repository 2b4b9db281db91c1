alter table alert
  -- What a member reported, and wrote about it.
  add column facility_id uuid references facility,
  add column note text,
  add column taken_by uuid references staff_user,
  add column closed_at timestamptz,
  add column announced boolean not null default false;
create index idx_alert_open on alert (created_at, id) where cleared_at is null and closed_at is null;
create index idx_alert_unannounced on alert (created_at) where not announced;
create index idx_alert_member on alert (member_id, created_at) where member_id is not null;

alter table staff_user
  add column alerts_by_email boolean not null default false,
  add column alert_phone text;

-- An e-mail or a text about an alert that has yet to be sent.
create table alert_message (
  id uuid primary key default gen_random_uuid(),
  alert_id uuid not null references alert,
  channel text not null,
  recipient text not null,
  send_at timestamptz not null,
  tries integer not null default 0
);
create index idx_alert_message_due on alert_message (send_at);
