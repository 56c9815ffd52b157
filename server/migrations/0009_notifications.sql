-- Archiving a crew looks up its jobs.
create index on jobs (company_id, crew_id);

-- One row for each signed-in device that registered for push. Signing out deletes it.
create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  company_id uuid not null,
  member_id uuid not null,
  token text not null,
  foreign key (company_id, member_id) references members
);
create index on push_tokens (company_id, member_id);

-- The messages that a device has not read yet.
create table notifications (
  id bigint generated always as identity primary key,
  session_id uuid not null references push_tokens on delete cascade,
  company_id uuid not null references companies (company_id),
  message jsonb not null,
  created_at timestamptz not null default now()
);
create index on notifications (session_id);

-- The crew and date that were last announced, so that reordering a job notifies nobody.
create table announced_assignments (
  company_id uuid not null,
  job_id uuid not null,
  crew_id uuid,
  date date,
  primary key (company_id, job_id),
  foreign key (company_id, job_id) references jobs,
  foreign key (company_id, crew_id) references crews
);
