create table notice (
  id bigint primary key generated always as identity,
  member_id uuid not null references member on delete cascade,
  kind text not null,
  -- Title and body in each language, as they read when the notice was made.
  texts jsonb not null,
  link text,
  urgent boolean not null,
  created_at timestamptz not null,
  read_at timestamptz,
  -- When to try e-mail or text next; null once that is done.
  deliver_at timestamptz,
  delivery_tries integer not null default 0
);
create index idx_notice_member on notice (member_id, id);
create index idx_notice_delivery on notice (deliver_at) where deliver_at is not null;
