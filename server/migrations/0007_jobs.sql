-- These keys let a job reference only a site of its customer, and only a well of its site.
alter table sites add unique (company_id, customer_id, id);
alter table wells add unique (company_id, site_id, id);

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
  foreign key (company_id, customer_id, site_id) references sites (company_id, customer_id, id),
  foreign key (company_id, site_id, well_id) references wells (company_id, site_id, id),
  foreign key (company_id, crew_id) references crews,
  check (arrival_end is null or (arrival_start is not null and arrival_end > arrival_start))
);
create index on jobs (company_id, customer_id);
create index on jobs (company_id, well_id);
create index on jobs (company_id, date);

create table job_lines (
  company_id uuid not null,
  id uuid not null,
  job_id uuid not null,
  "desc" text not null,
  qty numeric(12, 3) not null check (qty > 0),
  unit text not null,
  unit_cents integer not null,
  taxable boolean not null,
  "order" double precision not null,
  primary key (company_id, id),
  foreign key (company_id, job_id) references jobs
);
create index on job_lines (company_id, job_id);

create table job_notes (
  company_id uuid not null,
  id uuid not null,
  job_id uuid not null,
  member_id uuid not null,
  text text not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, job_id) references jobs,
  foreign key (company_id, member_id) references members
);
create index on job_notes (company_id, job_id);

create table job_photos (
  company_id uuid not null,
  id uuid not null,
  job_id uuid not null,
  member_id uuid not null,
  -- No foreign key: the file can be uploaded after this row is saved.
  file_id uuid not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, job_id) references jobs,
  foreign key (company_id, member_id) references members
);
create index on job_photos (company_id, job_id);

create table job_signatures (
  company_id uuid not null,
  id uuid not null,
  job_id uuid not null,
  member_id uuid not null,
  signer_name text not null,
  svg_path text not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, job_id) references jobs,
  foreign key (company_id, member_id) references members
);
create index on job_signatures (company_id, job_id);

create table service_requests (
  company_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  well_id uuid,
  message text not null,
  is_no_water boolean not null,
  status text not null check (status in ('new', 'converted', 'closed')),
  job_id uuid,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, well_id) references wells,
  foreign key (company_id, job_id) references jobs,
  check ((status = 'converted') = (job_id is not null))
);
create index on service_requests (company_id, customer_id);
