export default /* sql */ `
alter table ratings add column seq bigint generated always as identity;
create index on ratings (to_user_id, seq);
`;
