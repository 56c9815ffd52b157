alter table companies
  add column warranty_months integer not null default 12 check (warranty_months >= 0);

create table equipment (
  company_id uuid not null,
  id uuid not null,
  well_id uuid not null,
  type text not null check (type in ('pump', 'motor', 'tank', 'control', 'wire', 'pipe')),
  make text not null,
  model text not null,
  serial text not null,
  serial_key text not null,
  -- No foreign key: a file uploads apart from the mutation that names it, and can arrive later.
  photo_file_id uuid,
  flow_gpm double precision,
  hp double precision,
  volts integer,
  phase text check (phase in ('single', 'three')),
  setting_depth_ft double precision,
  gallons double precision,
  wire_gauge text,
  pipe_size_in double precision,
  length_ft double precision,
  status text not null check (status in ('installed', 'pulled')),
  installed_at date,
  install_job_id uuid,
  warranty_ends_at date check (warranty_ends_at >= installed_at),
  pulled_at date check (pulled_at >= installed_at),
  pull_job_id uuid,
  failure_reason text,
  primary key (company_id, id),
  foreign key (company_id, well_id) references wells,
  foreign key (company_id, install_job_id) references jobs,
  foreign key (company_id, pull_job_id) references jobs,
  check ((status = 'pulled') = (pulled_at is not null)),
  check ((status = 'pulled') = (pull_job_id is not null)),
  check (status = 'pulled' or failure_reason is null)
);
create index on equipment (company_id, well_id);
create index on equipment (company_id, install_job_id);
create index on equipment (company_id, pull_job_id);
create unique index equipment_installed_serial on equipment (company_id, well_id, serial_key)
  where status = 'installed' and serial_key <> '';
