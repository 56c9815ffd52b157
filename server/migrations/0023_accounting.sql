-- Every change up to synced_version in record_versions is sent, or has a failed link.
create table accounting_connections (
  company_id uuid not null references companies (company_id),
  id uuid not null check (id = company_id),
  is_connected boolean not null,
  is_syncing boolean not null check (is_connected or not is_syncing),
  last_synced_at timestamptz,
  synced_version bigint not null default 0,
  primary key (company_id, id)
);

-- id has no foreign key: it names a row of one of three tables, and can outlive a deleted customer.
create table accounting_links (
  company_id uuid not null references companies (company_id),
  id uuid not null,
  record_type text not null check (record_type in ('customer', 'invoice', 'payment')),
  status text not null check (status in ('synced', 'failed')),
  acct_ref text check (status = 'failed' or acct_ref is not null),
  content_hash text not null,
  error_code text check ((status = 'failed') = (error_code is not null)),
  error_detail text not null,
  primary key (company_id, id)
);
create index on accounting_links (company_id) where status = 'failed';
