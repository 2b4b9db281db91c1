-- Wrong dates of birth given in resets through an unverified address, until staff clear them.
alter table member add column birth_date_tries integer not null default 0;

-- A keyed hash of the network that asked for the code.
alter table one_time_code add column asked_by text not null default '';
