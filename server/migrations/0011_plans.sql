create unique index brand_unlocks_one_plan_brand on brand_unlocks (company_id, member_id)
  where source = 'plan';

alter table brand_unlocks
  add constraint brand_unlocks_store_expires check (source = 'plan' or expires_at is not null);

-- A purchase whose receipt was verified. A store unlock lasts until the latest expires_at.
create table store_purchases (
  store text not null check (store in ('appStore', 'googlePlay', 'sandbox')),
  transaction_id text not null,
  user_id uuid not null references users on delete cascade,
  brand text not null references pump_brands,
  expires_at timestamptz not null,
  -- A receipt that was signed earlier never replaces this one, so a refund cannot be undone.
  signed_at timestamptz not null,
  -- The session that last sent the receipt. No foreign key: the purchase outlives the session.
  session_id uuid not null,
  primary key (store, transaction_id)
);
create index on store_purchases (user_id);

-- What the operator bills from. Names are copied, so that an entry never changes.
create table plan_changes (
  id bigint generated always as identity primary key,
  company_id uuid not null references companies (company_id) on delete cascade,
  author_name text not null,
  setting text not null check (setting in ('seats', 'mechanics', 'connect', 'brand')),
  member_name text check ((member_name is not null) = (setting = 'brand')),
  previous_value text not null,
  new_value text not null,
  changed_at timestamptz not null default now()
);
create index on plan_changes (company_id, id);
