-- The challenges as they stood before staff changed them. They hold through last_date.
create table challenge_lineup (
  last_date date primary key,
  challenges jsonb not null
);

-- How many of a prize's versions came from wins since staff last saved it.
alter table prize add column wins_since_edit integer not null default 0;
