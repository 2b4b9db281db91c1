-- 1.0.0 made the sandbox's tables in both modes. In production they are empty.
do $$
begin
  if exists (select from server_state where name = 'mode' and value = 'production') then
    drop table if exists sandbox_message, sandbox_charge, sandbox_billing;
    delete from migration
    where name in ('V900__create_sandbox_outbox.sql', 'V910__create_sandbox_gateway.sql');
  end if;
end $$;
