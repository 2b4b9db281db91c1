alter table audit_entry
  -- One for each request, however many rows and transactions it takes.
  add column write_id uuid constraint uq_audit_entry_write unique,
  -- The caller's Idempotency-Key, which makes a repeat of the request fail.
  add column request_key text constraint uq_audit_entry_request unique;

-- One row that a request changed or deleted, with only the columns that differ.
create table audit_edit (
  id bigint primary key generated always as identity,
  write_id uuid not null references audit_entry (write_id),
  record_kind text not null,
  record_id text,
  record_name jsonb,
  member_id uuid,
  -- Each column's value before and after, as a pair.
  fields jsonb not null
);
create index idx_audit_edit_write on audit_edit (write_id, id);
create index idx_audit_edit_record on audit_edit (record_id);
create index idx_audit_edit_member on audit_edit (member_id) where member_id is not null;

-- Runs for each row written on a connection whose gym.staff_write holds the request's audit entry.
create function audit_row() returns trigger language plpgsql as $$
declare
  entry jsonb;
  was jsonb;
  becomes jsonb;
  changed jsonb;
begin
  if tg_op = 'INSERT' and current_setting('gym.audited', true) = 'yes' then return null; end if;
  if tg_op <> 'INSERT' then
    was := to_jsonb(old);
    becomes := case when tg_op = 'UPDATE' then to_jsonb(new) else '{}' end;
    select jsonb_object_agg(key, case
        when key ~ 'hash|secret|token|_ref$' or length(value::text) > 20000 or length((becomes -> key)::text) > 20000
          then '["(hidden)", "(hidden)"]'
        else jsonb_build_array(value, becomes -> key) end)
      into changed from jsonb_each(was)
      where value <> coalesce(becomes -> key, 'null') and key !~ 'version$|_keys?$|^(id|position)$';
    if changed is null then return null; end if;
  end if;

  entry := current_setting('gym.staff_write')::jsonb;
  insert into audit_entry (write_id, request_key, staff_id, at, action, summary, record_id, location_id, change)
  values ((entry ->> 'writeId')::uuid, entry ->> 'requestKey', (entry ->> 'staffId')::uuid, (entry ->> 'at')::timestamptz,
    entry ->> 'action', entry ->> 'summary', (entry ->> 'recordId')::uuid, (entry ->> 'locationId')::uuid, (entry ->> 'change')::jsonb)
  on conflict (write_id) do nothing;
  perform set_config('gym.audited', 'yes', true);

  if changed is not null then
    insert into audit_edit (write_id, record_kind, record_id, record_name, member_id, fields)
    values ((entry ->> 'writeId')::uuid, tg_table_name, was ->> 'id',
      case when tg_table_name <> 'member' then coalesce(was -> 'name', was -> 'title') end,
      (was ->> case when tg_table_name = 'member' then 'id' else 'member_id' end)::uuid, changed);
  end if;
  return null;
end $$;
