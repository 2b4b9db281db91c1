create table audit_entry (
  id bigint primary key generated always as identity,
  staff_id uuid not null references staff_user,
  at timestamptz not null,
  -- The route's method and pattern.
  action text not null,
  summary text not null,
  record_id uuid,
  record_name text,
  location_id uuid,
  change jsonb not null
);
create index idx_audit_entry_staff on audit_entry (staff_id, id);
create index idx_audit_entry_record on audit_entry (record_id, id);
create index idx_audit_entry_location on audit_entry (location_id, id);

-- One spelling for names that differ only in case, accents, width, kana script or spacing.
create function name_key(name text) returns text language sql immutable parallel safe
return regexp_replace(
  lower(case when octet_length(name) = char_length(name) then name else translate(
    normalize(name, nfkd),
    'ぁあぃいぅうぇえぉおかきくけこさしすせそたちっつてとなにぬねのはひふへほまみむめもゃやゅゆょよらりるれろゎわゐゑをん',
    'ァアィイゥウェエォオカキクケコサシスセソタチッツテトナニヌネノハヒフヘホマミムメモャヤュユョヨラリルレロヮワヰヱヲン'
  ) end),
  '[\u0300-\u036f\s.,''’・-]', '', 'g'
);

-- The same with the last word moved to the front, since people give their names in either order.
create function turned_name_key(name text) returns text language sql immutable parallel safe
return name_key(regexp_replace(name, '^(.*)[\s\u3000・]([^\s\u3000・]+)$', '\2\1'));

-- A search reads one range of each, so it costs the same however many members match. Trigrams would miss two-character names.
create index idx_member_name on member (name_key(name) collate "C") where deleted_at is null and not simulated;
create index idx_member_name_turned on member (turned_name_key(name) collate "C") where deleted_at is null and not simulated;
create index idx_member_name_end on member (reverse(name_key(name)) collate "C") where deleted_at is null and not simulated;
create index idx_member_email_start on member (email collate "C") where deleted_at is null and not simulated;
create index idx_member_newest on member (created_at, id) where deleted_at is null and not simulated;
create index idx_member_simulated on member (id) where simulated;

create index idx_visit_reentry on visit (exit_at) include (member_id) where closed_by = 'reentry';
create index idx_payment_failed on payment (created_at) where state = 'failed';
