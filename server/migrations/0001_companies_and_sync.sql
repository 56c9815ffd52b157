-- Every record table has the key (company_id, id) and composite foreign keys, because IDs come
-- from clients and a plain foreign key would accept another company's row.

create table companies (
  company_id uuid not null unique,
  id uuid not null check (id = company_id),
  name text not null,
  phone text not null,
  address text not null,
  tax_id text not null,
  license_no text not null,
  insurance text not null,
  -- No foreign key: a file uploads apart from the mutation that names it, and can arrive later.
  logo_file_id uuid,
  time_zone text not null,
  tax_rate numeric(6, 3) not null check (tax_rate between 0 and 100),
  quote_terms text not null,
  quote_valid_days integer not null check (quote_valid_days > 0),
  has_quote_defaults boolean not null,
  plan jsonb not null,
  primary key (company_id, id)
);

create table members (
  company_id uuid not null references companies (company_id),
  id uuid not null,
  name text not null,
  email text not null,
  phone text not null,
  role text not null check (role in ('owner', 'office', 'tech', 'mechanic')),
  active boolean not null,
  primary key (company_id, id)
);

create table price_items (
  company_id uuid not null references companies (company_id),
  id uuid not null,
  name text not null,
  unit text not null,
  price_cents integer not null,
  taxable boolean not null,
  primary key (company_id, id)
);

-- Every write transaction locks its company's row first, so versions commit in order.
create table company_sync (
  company_id uuid primary key,
  commit_id uuid not null default gen_random_uuid(),
  version bigint not null default 0
);

-- A cursor that names a commit missing here was issued after the backup that is now restored.
create table sync_commits (
  company_id uuid not null references company_sync,
  id uuid not null,
  primary key (company_id, id)
);

create sequence record_version_sequence;

-- One row per record. A row whose record no longer exists is its tombstone.
-- It has no foreign key, because checking one for each row slows a bulk write.
create table record_versions (
  company_id uuid not null,
  record_type text not null,
  record_id uuid not null,
  version bigint not null,
  primary key (company_id, record_type, record_id)
);
create index on record_versions (company_id, version);

create table mutation_results (
  company_id uuid not null,
  member_id uuid not null,
  id uuid not null,
  result jsonb not null,
  created_at timestamptz not null default now(),
  primary key (company_id, member_id, id),
  foreign key (company_id, member_id) references members
);
