export default /* sql */ `
-- Everyone who shares a name is read from one stretch of this table's index. The trigram index
-- on users would have to visit each of their rows.
create table user_words (
  word text collate "C" not null,
  user_id uuid not null references users on delete cascade,
  primary key (word, user_id)
);
create index on user_words (user_id);

create function each_word(words text) returns setof text language sql immutable parallel safe
begin atomic
  select distinct word from string_to_table(words, ' ') word where word <> '';
end;

insert into user_words select each_word(found_by), id from users;

create function list_words() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then delete from user_words where user_id = old.id; end if;
  insert into user_words select each_word(new.found_by), new.id;
  return null;
end $$;

create trigger list_first_words after insert on users
  for each row execute function list_words();
create trigger list_new_words after update on users
  for each row when (new.found_by <> old.found_by) execute function list_words();
`;
