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
update products set name = name where search_words <> plain_words(name || ' ' || category);
update orders set search_words = plain_words(search_words) where search_words ~ '[^ -~]';
reindex index passengers_by_words;
`;
