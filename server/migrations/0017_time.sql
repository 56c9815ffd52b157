create table time_settings (
  company_id uuid not null references companies (company_id),
  id uuid not null check (id = company_id),
  week_start_day integer not null check (week_start_day between 0 and 6),
  primary key (company_id, id)
);

create table shifts (
  company_id uuid not null,
  id uuid not null,
  member_id uuid not null,
  in_at timestamptz not null,
  out_at timestamptz check (out_at >= in_at),
  source text not null check (source in ('phone', 'kiosk', 'office')),
  in_lat double precision,
  in_lng double precision,
  out_lat double precision,
  out_lng double precision,
  approved boolean not null,
  edit_note text check (edit_note <> ''),
  has_second_clock_in boolean not null,
  other_out_at timestamptz,
  is_from_deactivated_member boolean not null,
  primary key (company_id, id),
  foreign key (company_id, member_id) references members,
  check (out_at is not null or not approved)
);
create index on shifts (company_id, member_id);
create index on shifts (company_id, out_at);
create unique index shifts_open_member on shifts (company_id, member_id) where out_at is null;

create table shift_edits (
  company_id uuid not null,
  id uuid not null,
  shift_id uuid not null,
  member_id uuid not null,
  author_id uuid not null,
  edited_at timestamptz not null,
  note text not null check (note <> ''),
  previous_in_at timestamptz,
  previous_out_at timestamptz,
  in_at timestamptz not null,
  out_at timestamptz,
  primary key (company_id, id),
  foreign key (company_id, shift_id) references shifts,
  foreign key (company_id, member_id) references members,
  foreign key (company_id, author_id) references members
);
create index on shift_edits (company_id, shift_id);

create table piece_kinds (
  company_id uuid not null references companies (company_id),
  id uuid not null,
  name text not null,
  unit text not null,
  rates jsonb not null check (jsonb_array_length(rates) > 0),
  archived boolean not null,
  primary key (company_id, id)
);

create table piece_entries (
  company_id uuid not null,
  id uuid not null,
  member_id uuid not null,
  job_id uuid not null,
  kind_id uuid not null,
  date date not null,
  qty numeric(9, 3) not null check (qty >= 0),
  rate_cents integer not null check (rate_cents > 0),
  approved boolean not null,
  primary key (company_id, id),
  foreign key (company_id, member_id) references members,
  foreign key (company_id, job_id) references jobs,
  foreign key (company_id, kind_id) references piece_kinds
);
create index on piece_entries (company_id, member_id);
create index on piece_entries (company_id, job_id);
create index on piece_entries (company_id, date);

create table piece_edits (
  company_id uuid not null,
  id uuid not null,
  piece_entry_id uuid not null,
  member_id uuid not null,
  author_id uuid not null,
  edited_at timestamptz not null,
  note text not null check (note <> ''),
  previous_qty numeric(9, 3) not null,
  qty numeric(9, 3) not null,
  primary key (company_id, id),
  foreign key (company_id, piece_entry_id) references piece_entries,
  foreign key (company_id, member_id) references members,
  foreign key (company_id, author_id) references members
);
create index on piece_edits (company_id, piece_entry_id);
