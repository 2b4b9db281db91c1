alter table location
  add column door_note text not null default '',
  add column photo_ids uuid[] not null default '{}',
  add column retired boolean not null default false;

alter table facility add column retired boolean not null default false;
