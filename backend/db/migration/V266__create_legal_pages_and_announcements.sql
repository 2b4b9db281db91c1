-- A page's text never changes once it is stored: an edit is the next version.
create table legal_page (
  kind text not null,
  version integer not null,
  text jsonb not null,
  -- When staff first stood behind it; null for a text that came with the server.
  reviewed_at timestamptz,
  primary key (kind, version)
);

create table announcement (
  id uuid primary key default gen_random_uuid(),
  -- Null for the whole chain.
  location_id uuid references location,
  title jsonb not null,
  body jsonb not null,
  -- The last day on which gyms' pages show it.
  until date not null,
  created_at timestamptz not null
);
create index idx_announcement_until on announcement (until);

-- A notice on its way to many members. The row goes once the last of them has it.
create table broadcast (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  texts jsonb not null,
  link text,
  home_location_id uuid references location,
  by_mail boolean not null,
  -- Members are told in the order of their ids.
  told_up_to uuid not null default '00000000-0000-0000-0000-000000000000',
  due_at timestamptz not null
);
