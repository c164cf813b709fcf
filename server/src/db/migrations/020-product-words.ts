export default /* sql */ `
alter table products
  drop column search_words,
  add column search_words text generated always as (plain_words(name || ' ' || category)) stored;
create index on products using gin (search_words gin_trgm_ops);
`;
