-- The test gateway's own books. They stay empty in production.
create table sandbox_charge (
  key uuid primary key,
  number bigint generated always as identity,
  customer uuid,
  amount integer,
  currency text,
  status text not null,
  reason text,
  -- The secret in the address of its 3-D Secure page.
  page_id uuid,
  at timestamptz not null,
  refunded_at timestamptz
);
create index idx_sandbox_charge_customer on sandbox_charge (customer, number);
create index idx_sandbox_charge_number on sandbox_charge (number);
create index idx_sandbox_charge_page on sandbox_charge (page_id) where page_id is not null;

create table sandbox_billing (
  customer uuid primary key,
  outcome text not null
);
