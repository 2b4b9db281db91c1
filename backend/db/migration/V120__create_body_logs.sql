create table body_metric (
  member_id uuid not null references member,
  id uuid not null,
  date date not null,
  arrival bigint generated always as identity,
  received_at timestamptz not null,
  deleted_at timestamptz,
  taken_at timestamptz not null,
  weight_kg numeric not null,
  body_fat_pct numeric,
  source text not null check (source in ('manual', 'scale', 'watch')),
  primary key (member_id, id)
);
create index idx_body_metric_history on body_metric (member_id, date, arrival) where deleted_at is null;
create index idx_body_metric_taken on body_metric (member_id, taken_at) where deleted_at is null;

create table step_day (
  member_id uuid not null references member,
  date date not null,
  source text not null check (source in ('health_store', 'watch', 'manual')),
  steps integer not null,
  received_at timestamptz not null,
  timely_steps integer,
  primary key (member_id, date, source)
);
