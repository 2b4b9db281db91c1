create extension if not exists btree_gist;
create extension if not exists pg_trgm;

-- Facts about the installation, such as its mode.
create table server_state (
  name text primary key,
  value text not null
);

-- Counts tries inside a window, for every process at once.
create table try_counter (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);
create index idx_try_counter_expiry on try_counter (expires_at);
