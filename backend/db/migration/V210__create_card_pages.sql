-- A visit to the gateway's card page. It holds the page's token until the app asks for it.
create table card_page (
  key uuid primary key,
  member_id uuid not null references member,
  app_scheme text,
  is_open boolean not null default true,
  card_token text,
  expires_at timestamptz not null
);
create index idx_card_page_member on card_page (member_id, expires_at);
create index idx_card_page_expiry on card_page (expires_at);

-- Deleted members whose cards the gateway has yet to forget.
create table card_to_forget (
  member_id uuid primary key references member,
  card_ref text,
  due_at timestamptz not null
);
create index idx_card_to_forget_due on card_to_forget (due_at);
