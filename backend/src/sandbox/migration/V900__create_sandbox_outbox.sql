-- Stays empty in production.
create table sandbox_message (
  id bigint primary key generated always as identity,
  recipient text not null,
  subject text,
  text text not null,
  sent_at timestamptz not null
);
create index idx_sandbox_message_recipient on sandbox_message (recipient, id);
