alter table location add column address text not null default '';
