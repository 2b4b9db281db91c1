-- The latest code for one purpose and recipient. Both the key and the code are keyed hashes.
create table one_time_code (
  key text primary key,
  hash text not null,
  wrong_tries integer not null,
  expires_at timestamptz not null
);
create index idx_one_time_code_expiry on one_time_code (expires_at);
