create table feedback (
  company_id uuid not null,
  id uuid not null,
  member_id uuid not null,
  message text not null check (message <> ''),
  -- Not a foreign key, because a photo can be uploaded after its feedback.
  photo_file_ids uuid[] not null,
  app_version text not null,
  device_name text not null,
  created_at timestamptz not null default now(),
  primary key (company_id, id),
  foreign key (company_id, member_id) references members
);

create index feedback_by_member on feedback (company_id, member_id, created_at);
