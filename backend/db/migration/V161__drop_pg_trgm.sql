-- Nothing of ours uses it. It stays where another role installed it, or the operator built on it.
do $$
begin
  drop extension if exists pg_trgm;
exception when insufficient_privilege or dependent_objects_still_exist then
  null;
end $$;
