create table crews (
  company_id uuid not null references companies (company_id),
  id uuid not null,
  name text not null,
  color text not null check (color ~* '^#[0-9a-f]{6}$'),
  archived boolean not null,
  primary key (company_id, id)
);

alter table members
  add crew_id uuid,
  add foreign key (company_id, crew_id) references crews;
create index on members (company_id, crew_id);
