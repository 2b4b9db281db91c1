create table meal (
  member_id uuid not null references member,
  id uuid not null,
  date date not null,
  arrival bigint generated always as identity,
  received_at timestamptz not null,
  deleted_at timestamptz,
  eaten_at timestamptz not null,
  -- Not a reference: a meal that waited on a phone is worth keeping even when its photo has gone.
  photo_ref text,
  items jsonb not null,
  primary key (member_id, id)
);
create index idx_meal_history on meal (member_id, date, arrival) where deleted_at is null;
create index idx_meal_photo on meal (member_id, photo_ref) where photo_ref is not null;

create table photo (
  id uuid primary key,
  member_id uuid not null references member,
  created_at timestamptz not null,
  review_at timestamptz
);
create index idx_photo_member on photo (member_id);
create index idx_photo_review on photo (review_at) where review_at is not null;
