-- Deleting an account blanks this row and keeps it, so that payments and visits stay, anonymised.
create table member (
  id uuid primary key default gen_random_uuid(),
  email text constraint uq_member_email unique,
  email_verified boolean not null default false,
  phone text constraint uq_member_phone unique,
  password_hash text,
  name text not null,
  birth_date date not null,
  language text not null,
  home_location_id uuid references location,
  referral_code text not null constraint uq_member_referral_code unique,
  referred_by uuid references member,
  daily_kcal_target integer not null default 2000,
  -- A visitor of the sandbox's demo chain.
  simulated boolean not null default false,
  created_at timestamptz not null,
  deleted_at timestamptz
);
