export default /* sql */ `
-- What counts as punctuation or a capital differs with the database's locale, so both are spelled
-- out, and so are the letters that have no accent to lose. searching.ts splits at the same marks.
create or replace function plain_words(words text) returns text language sql immutable parallel safe
return regexp_replace(
  ' ' || case when octet_length(words) = length(words) then lower(translate(words, '''\`', ''))
    else replace(
      translate(
        regexp_replace(
          lower(normalize(translate(words, '''\`´‘’ʼ', ''), nfkd)), '[\\u0300-\\u036f]', '', 'g'),
        'ØøŁłĐđıÆŒÐÞΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣςΤΥΦΧΨΩАБВГҐДЕЄЖЗИІЈКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ',
        'oollddiæœðþαβγδεζηθικλμνξοπρσστυφχψωабвгґдеєжзиіјклмнопрстуфхцчшщъыьэюя'),
      'ß', 'ss')
    end,
  '[\\ufe0f\\s!-/:-@[-\`{-\\u00bf\\u2000-\\u2bff\\u3000-\\u3003\\u30fb\\U0001f000-\\U0001faff]+',
  ' ', 'g');

update users set full_name = full_name where found_by <> person_words(full_name, phone);
update orders set search_words = plain_words(search_words) where search_words ~ '[^ -~]';
reindex index passengers_by_words;

alter table products
  drop column search_words,
  add column search_words text generated always as (plain_words(name || ' ' || category)) stored;
create index on products using gin (search_words gin_trgm_ops);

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
