create table trucks (
  company_id uuid not null references companies (company_id),
  id uuid not null,
  unit_number text not null check (unit_number <> ''),
  description text not null,
  crew_id uuid,
  odometer_miles integer check (odometer_miles >= 0),
  engine_hours numeric(7, 1) check (engine_hours >= 0),
  archived boolean not null,
  primary key (company_id, id),
  foreign key (company_id, crew_id) references crews
);
create unique index trucks_active_unit_number on trucks (company_id, unit_number) where not archived;

create table service_intervals (
  company_id uuid not null,
  id uuid not null,
  truck_id uuid not null,
  name text not null check (name <> ''),
  every_miles integer check (every_miles > 0),
  every_hours numeric(7, 1) check (every_hours > 0),
  every_months integer check (every_months > 0),
  start_date date not null,
  start_miles integer check (start_miles >= 0),
  start_hours numeric(7, 1) check (start_hours >= 0),
  primary key (company_id, id),
  unique (company_id, truck_id, id),
  foreign key (company_id, truck_id) references trucks,
  check (num_nonnulls(every_miles, every_hours, every_months) > 0),
  check (every_miles is null or start_miles is not null),
  check (every_hours is null or start_hours is not null)
);

create table maintenance_entries (
  company_id uuid not null,
  id uuid not null,
  truck_id uuid not null,
  interval_id uuid,
  member_id uuid not null,
  date date not null,
  description text not null check (description <> ''),
  odometer_miles integer check (odometer_miles >= 0),
  engine_hours numeric(7, 1) check (engine_hours >= 0),
  cost_cents integer check (cost_cents >= 0),
  primary key (company_id, id),
  foreign key (company_id, truck_id) references trucks,
  foreign key (company_id, truck_id, interval_id)
    references service_intervals (company_id, truck_id, id),
  foreign key (company_id, member_id) references members
);
create index on maintenance_entries (company_id, truck_id);
create index on maintenance_entries (company_id, interval_id);

create table truck_problems (
  company_id uuid not null,
  id uuid not null,
  truck_id uuid not null,
  description text not null check (description <> ''),
  status text not null check (status in ('open', 'fixed')),
  member_id uuid not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, truck_id) references trucks,
  foreign key (company_id, member_id) references members
);
create index on truck_problems (company_id, truck_id);

create table truck_tools (
  company_id uuid not null,
  id uuid not null,
  truck_id uuid not null,
  name text not null check (name <> ''),
  status text not null check (status in ('present', 'missing')),
  checked_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, truck_id) references trucks
);
create index on truck_tools (company_id, truck_id);

create table load_lists (
  company_id uuid not null,
  id uuid not null,
  truck_id uuid,
  primary key (company_id, id),
  foreign key (company_id, id) references jobs,
  foreign key (company_id, truck_id) references trucks
);

create table load_items (
  company_id uuid not null,
  id uuid not null,
  job_id uuid not null,
  "desc" text not null check ("desc" <> ''),
  qty numeric(9, 3) not null check (qty > 0),
  unit text not null,
  "order" integer not null,
  loaded_by_member_id uuid,
  primary key (company_id, id),
  foreign key (company_id, job_id) references load_lists,
  foreign key (company_id, loaded_by_member_id) references members
);
create index on load_items (company_id, job_id);

create table shop_orders (
  company_id uuid not null,
  id uuid not null,
  supplier text not null,
  items jsonb not null check (jsonb_array_length(items) > 0),
  truck_id uuid,
  job_id uuid,
  note text not null,
  status text not null check (status in ('requested', 'ordered', 'received', 'cancelled')),
  member_id uuid not null,
  created_at timestamptz not null,
  ordered_at timestamptz,
  received_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, truck_id) references trucks,
  foreign key (company_id, job_id) references jobs,
  foreign key (company_id, member_id) references members,
  check (status <> 'ordered' or (supplier <> '' and ordered_at is not null)),
  check ((status = 'received') = (received_at is not null))
);
create index on shop_orders (company_id, truck_id);
create index on shop_orders (company_id, job_id);
