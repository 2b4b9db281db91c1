-- An iCalendar file in each language, which goes with the notice's e-mail.
alter table notice add column calendar_files jsonb;
