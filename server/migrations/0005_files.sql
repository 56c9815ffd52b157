create table files (
  company_id uuid not null,
  id uuid not null,
  member_id uuid not null,
  storage_key text not null unique,
  content_type text not null,
  byte_count integer not null,
  created_at timestamptz not null default now(),
  primary key (company_id, id),
  foreign key (company_id, member_id) references members
);
