create table jobs (
  company_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  site_id uuid not null,
  well_id uuid,
  title text not null,
  description text not null,
  is_emergency boolean not null,
  status text not null check (
    status in ('requested', 'scheduled', 'in_progress', 'done', 'invoiced', 'cancelled')
  ),
  crew_id uuid,
  date date,
  "order" double precision not null,
  arrival_start text,
  arrival_end text,
  created_at timestamptz not null,
  started_at timestamptz,
  completed_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, site_id) references sites,
  foreign key (company_id, well_id) references wells,
  foreign key (company_id, crew_id) references crews
);
create index on jobs (company_id, customer_id);
create index on jobs (company_id, well_id);
create index on jobs (company_id, date);

create table job_lines (
  company_id uuid not null,
  id uuid not null,
  job_id uuid not null,
  "desc" text not null,
  qty numeric(12, 3) not null,
  unit text not null,
  unit_cents integer not null,
  taxable boolean not null,
  "order" double precision not null,
  primary key (company_id, id),
  foreign key (company_id, job_id) references jobs
);
create index on job_lines (company_id, job_id);
