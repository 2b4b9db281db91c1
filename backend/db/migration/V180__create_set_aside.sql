-- Rows whose due work threw. A sweep passes over each until retry_at, and deletes the record once the work is done.
create table set_aside (
  sweep text not null,
  key text not null,
  failures integer not null,
  since timestamptz not null,
  retry_at timestamptz not null,
  primary key (sweep, key)
);
