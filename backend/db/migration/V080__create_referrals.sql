create table referral (
  id uuid primary key default gen_random_uuid(),
  referrer_id uuid not null references member,
  referred_id uuid not null references member constraint uq_referral_referred unique,
  state text not null check (state in ('pending', 'rewarded')),
  created_at timestamptz not null,
  rewarded_at timestamptz,
  credit integer,
  constraint ck_referral_not_own check (referrer_id <> referred_id)
);
create index idx_referral_referrer on referral (referrer_id, created_at desc, id desc);

-- A keyed hash of a deleted member's e-mail address or phone number, so that joining again earns no reward.
create table former_member (
  key text primary key,
  expires_at timestamptz not null
);
create index idx_former_member_expiry on former_member (expires_at);
