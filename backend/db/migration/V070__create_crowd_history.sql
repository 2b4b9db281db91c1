-- A gym's mean count in each hour of one UTC day; null where it was closed or a gate was silent.
-- A row a day keeps half a year of one gym within a few hundred pages.
create table crowd_day (
  location_id uuid not null references location,
  day date not null,
  counts real[] not null,
  primary key (location_id, day)
) with (fillfactor = 90);

-- The gyms whose gates were live at the last check, and since when that has held without being recorded.
create table crowd_coverage (
  location_id uuid primary key references location,
  since timestamptz not null,
  checked_at timestamptz not null
);
create index idx_crowd_coverage_checked on crowd_coverage (checked_at);

create index idx_visit_exit on visit (exit_at) where exit_at is not null;
