-- What a gym's recent visits say of how long people stay, and how often they do not scan out.
create table stay_tally (
  location_id uuid primary key references location,
  tally jsonb not null
);

-- Hours of the crowd history to work out again from the visits. So far they have counted every open visit in full.
create table crowd_rework (
  id integer primary key generated always as identity,
  hour timestamptz not null unique,
  due_at timestamptz not null
);
insert into crowd_rework (hour, due_at)
select hour, hour
from (select distinct day from crowd_day) days,
  generate_series(0, 23) as hours,
  lateral (select (day + hours * interval '1 hour') at time zone 'UTC' as hour) each_hour;
