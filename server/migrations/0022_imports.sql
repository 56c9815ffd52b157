alter table invoices
  add column kind text not null default 'sale' check (kind in ('sale', 'openingBalance')),
  alter column number drop not null,
  add check ((kind = 'sale') = (number is not null)),
  add check (kind = 'sale' or (tax = 0 and job_id is null));

create table imports (
  company_id uuid not null references companies (company_id),
  id uuid not null,
  kind text not null check (kind in ('customers', 'items')),
  file_name text not null,
  -- The uploaded file. It is cleared when the run ends.
  content bytea compression lz4,
  status text not null check (status in ('draft', 'running', 'done', 'failed', 'undone')),
  progress double precision not null default 0 check (progress between 0 and 1),
  report jsonb not null,
  row_results jsonb compression lz4 not null,
  -- The run plans again if a record that the plan depends on has a higher version.
  planned_version bigint not null,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  primary key (company_id, id),
  check ((content is not null) = (status in ('draft', 'running')))
);
-- Two concurrent runs would not see each other's records, and could add a customer twice.
create unique index imports_one_running on imports (company_id) where status = 'running';

-- The records that one transaction of a run adds, as they are planned. Undo compares against them.
create table import_batches (
  company_id uuid not null,
  import_id uuid not null,
  batch_index integer not null,
  changes json compression lz4 not null,
  -- A preview stores its plan as unsaved batches.
  is_saved boolean not null default false,
  primary key (company_id, import_id, batch_index),
  foreign key (company_id, import_id) references imports on delete cascade
);
