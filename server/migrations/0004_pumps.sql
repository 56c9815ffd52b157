create table pump_brands (
  name text primary key,
  -- A hash of the brand's models. A phone downloads the curves again when it changes.
  revision text not null
);

create table pump_models (
  id text primary key,
  brand text not null references pump_brands,
  series text not null,
  model text not null,
  hp double precision not null,
  diameter_in double precision not null,
  min_gpm double precision not null,
  max_gpm double precision not null,
  curve jsonb not null,
  source text not null
);
create index on pump_models (brand);

create table brand_unlocks (
  company_id uuid not null,
  id uuid not null,
  member_id uuid not null,
  brand text not null references pump_brands,
  source text not null check (source in ('plan', 'store')),
  expires_at timestamptz,
  primary key (company_id, id),
  unique (company_id, member_id, brand, source),
  foreign key (company_id, member_id) references members
);

create table sizing_runs (
  company_id uuid not null,
  id uuid not null,
  well_id uuid,
  member_id uuid not null,
  inputs jsonb not null,
  pipe_option_id text,
  tdh_ft double precision not null,
  chosen_model jsonb,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, well_id) references wells,
  foreign key (company_id, member_id) references members
);
create index on sizing_runs (company_id, well_id);
