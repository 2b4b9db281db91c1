-- Only the settings: each phone schedules its own notifications from them.
create table reminder_setting (
  member_id uuid primary key references member,
  weekdays integer[] not null,
  time text not null,
  booking_reminder boolean not null
);
