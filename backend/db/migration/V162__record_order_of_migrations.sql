-- A migration may run after one with a higher number, and that order decides the order of a table's columns.
-- A backup's rows depend on it, so restoring has to repeat it.
alter table migration add column position integer generated always as identity;
