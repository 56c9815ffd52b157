create table homeowner_links (
  company_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  method text not null check (method in ('email', 'text')),
  recipient text not null,
  invited_at timestamptz not null,
  linked_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, customer_id) references customers,
  unique (company_id, customer_id),
  unique (company_id, recipient)
);

create table homeowner_codes (
  token_hash text primary key,
  company_id uuid not null,
  link_id uuid not null,
  code_hash text not null,
  expires_at timestamptz not null,
  foreign key (company_id, link_id) references homeowner_links on delete cascade
);
create index on homeowner_codes (company_id, link_id);

create table homeowner_sessions (
  token_hash text primary key,
  company_id uuid not null,
  link_id uuid not null,
  expires_at timestamptz not null,
  foreign key (company_id, link_id) references homeowner_links on delete cascade
);
create index on homeowner_sessions (company_id, link_id);

-- A homeowner's photo has no member.
alter table files alter column member_id drop not null;

create table request_photos (
  company_id uuid not null,
  id uuid not null,
  request_id uuid not null,
  file_id uuid not null,
  "order" integer not null,
  primary key (company_id, id),
  foreign key (company_id, request_id) references service_requests,
  foreign key (company_id, file_id) references files
);
create index on request_photos (company_id, request_id);

create table well_care (
  company_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  interval_months integer not null check (interval_months between 1 and 120),
  due_date date not null,
  job_id uuid,
  primary key (company_id, id),
  foreign key (company_id, id) references wells,
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, job_id) references jobs
);
create index on well_care (company_id, customer_id);

create table well_care_settings (
  company_id uuid not null references companies (company_id),
  id uuid not null check (id = company_id),
  has_reminders boolean not null,
  primary key (company_id, id)
);

-- The key is what limits a reminder to one per due date.
create table checkup_reminders (
  company_id uuid not null,
  well_id uuid not null,
  due_date date not null,
  primary key (company_id, well_id, due_date),
  foreign key (company_id, well_id) references wells
);
