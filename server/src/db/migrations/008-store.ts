export default /* sql */ `
create extension if not exists pg_trgm;

create table products (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  name text not null,
  category text not null,
  description text not null,
  price_cents integer not null check (price_cents >= 0),
  stock integer not null constraint stock_is_never_negative check (stock >= 0),
  sold bigint not null default 0 check (sold >= 0),
  photo_id uuid references photos,
  active boolean not null,
  retired boolean not null default false,
  search_words text not null,
  constraint retired_products_are_not_on_sale check (not (retired and active))
) with (fillfactor = 80);
create index on products (category, seq) where active;
create index on products (photo_id) where photo_id is not null;
create index on products using gin (search_words gin_trgm_ops);

create table orders (
  id uuid primary key,
  seq bigint generated always as identity (start with 1001) unique,
  version integer not null default 1,
  user_id uuid references users,
  caller jsonb,
  lines jsonb not null,
  delivery_fee_cents integer not null check (delivery_fee_cents >= 0),
  total_cents bigint not null check (total_cents >= delivery_fee_cents),
  fulfilment text not null check (fulfilment in ('delivery', 'pickup')),
  address text,
  status text not null check (status in (
    'placed', 'preparing', 'ready', 'out_for_delivery', 'completed', 'cancelled'
  )),
  history jsonb not null,
  cancel_reason text not null default '',
  payment_method text not null check (payment_method in ('card', 'cash')),
  payment_state text not null default 'pending'
    check (payment_state in ('pending', 'paid', 'refund_due', 'refunded')),
  open boolean generated always as (status not in ('completed', 'cancelled')) stored,
  unsettled boolean generated always as (
    payment_state = 'refund_due' or (payment_state = 'pending' and status = 'completed')
  ) stored,
  in_console boolean not null default true,
  search_words text not null,
  created_at timestamptz not null,
  constraint orders_have_one_customer check ((user_id is null) <> (caller is null)),
  constraint deliveries_have_an_address check ((fulfilment = 'delivery') = (address is not null)),
  constraint pickups_do_not_go_out check (fulfilment = 'delivery' or status <> 'out_for_delivery'),
  constraint cancelled_orders_are_refunded check (status <> 'cancelled' or payment_state <> 'paid')
);
create index on orders (user_id, seq);
create index open_orders_of_account on orders (user_id) where open;
create index open_orders on orders (seq) where open;
create index unsettled_orders on orders (seq) where unsettled;
create index orders_of_caller on orders ((caller ->> 'phone')) where caller is not null;
create index on orders using gin (search_words gin_trgm_ops) with (gin_pending_list_limit = 256);
`;
