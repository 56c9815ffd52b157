create table well_readings (
  company_id uuid not null,
  id uuid not null,
  well_id uuid not null,
  date date not null,
  static_level_ft double precision check (static_level_ft >= 0),
  pumping_level_ft double precision check (pumping_level_ft >= coalesce(static_level_ft, 0)),
  flow_gpm double precision check (flow_gpm >= 0),
  amps double precision check (amps >= 0),
  volts double precision check (volts >= 0),
  insulation_megohms double precision check (insulation_megohms >= 0),
  notes text not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, well_id) references wells,
  check (
    num_nonnulls(static_level_ft, pumping_level_ft, flow_gpm, amps, volts, insulation_megohms) > 0
  )
);
create index on well_readings (company_id, well_id);

create table flow_tests (
  company_id uuid not null,
  id uuid not null,
  well_id uuid not null,
  tested_by_id uuid not null,
  static_level_ft double precision not null check (static_level_ft >= 0),
  notes text not null,
  started_at timestamptz not null,
  pump_stopped_at timestamptz check (pump_stopped_at >= started_at),
  finished_at timestamptz check (finished_at >= pump_stopped_at),
  primary key (company_id, id),
  foreign key (company_id, well_id) references wells,
  foreign key (company_id, tested_by_id) references members,
  check (finished_at is null or pump_stopped_at is not null)
);
create index on flow_tests (company_id, well_id);

create table flow_measurements (
  company_id uuid not null,
  id uuid not null,
  flow_test_id uuid not null,
  phase text not null check (phase in ('pumping', 'recovery')),
  elapsed_minutes double precision not null check (elapsed_minutes >= 0),
  level_ft double precision not null check (level_ft >= 0),
  flow_gpm double precision check (flow_gpm >= 0),
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, flow_test_id) references flow_tests,
  check (phase = 'pumping' or flow_gpm is null)
);
create index on flow_measurements (company_id, flow_test_id);
