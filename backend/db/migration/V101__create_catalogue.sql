-- Each text is jsonb, keyed by language.
create table machine (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity,
  version integer not null default 1,
  name jsonb not null,
  place text not null,
  muscles text[] not null,
  video_url text not null,
  tips jsonb not null
);

create table program (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity,
  version integer not null default 1,
  goal text not null,
  title jsonb not null,
  summary jsonb not null
);

create table program_item (
  program_id uuid not null references program on delete cascade,
  position integer not null,
  machine_id uuid constraint fk_program_item_machine references machine,
  exercise jsonb not null,
  sets integer not null,
  reps integer not null,
  weight_kg double precision not null,
  minutes integer not null,
  primary key (program_id, position)
);
create index idx_program_item_machine on program_item (machine_id);
