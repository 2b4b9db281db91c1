create table staff_user (
  id uuid primary key default gen_random_uuid(),
  email text not null constraint uq_staff_user_email unique,
  name text not null,
  password_hash text not null,
  role text not null check (role in ('admin', 'operator')),
  active boolean not null default true,
  version integer not null default 1,
  created_at timestamptz not null
);

-- One device's sign-in, for a member or for a member of staff.
create table sign_in (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('member', 'staff')),
  owner_id uuid not null,
  device text not null,
  created_at timestamptz not null,
  last_used_at timestamptz not null,
  revoked_at timestamptz
);
create index idx_sign_in_owner on sign_in (owner_id);
create index idx_sign_in_revoked on sign_in (revoked_at) where revoked_at is not null;

create table refresh_token (
  hash text primary key,
  sign_in_id uuid not null references sign_in on delete cascade,
  generation integer not null,
  first_used_at timestamptz
);
create index idx_refresh_token_sign_in on refresh_token (sign_in_id, generation);
