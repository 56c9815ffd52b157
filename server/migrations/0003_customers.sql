create table customers (
  company_id uuid not null references companies (company_id),
  id uuid not null,
  name text not null,
  phone text not null,
  email text not null,
  notes text not null,
  archived boolean not null,
  created_at timestamptz not null,
  primary key (company_id, id)
);

create table sites (
  company_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  address text not null,
  lat double precision,
  lng double precision,
  access_notes text not null,
  archived boolean not null,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  check ((lat is null) = (lng is null))
);
create index on sites (company_id, customer_id);

create table wells (
  company_id uuid not null,
  id uuid not null,
  site_id uuid not null,
  name text not null,
  depth_ft double precision,
  static_level_ft double precision,
  pumping_level_ft double precision,
  casing_in double precision,
  yield_gpm double precision,
  drilled_year integer,
  notes text not null,
  archived boolean not null,
  primary key (company_id, id),
  foreign key (company_id, site_id) references sites
);
create index on wells (company_id, site_id);
