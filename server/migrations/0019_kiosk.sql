-- Apart from `sessions`, so that no route for members can accept a kiosk's token.
create table kiosks (
  company_id uuid not null references companies (company_id),
  id uuid not null default gen_random_uuid(),
  name text not null check (name <> ''),
  token_hash text not null unique,
  -- The member's session on the same device, which the kiosk's first sync deletes.
  starter_session_id uuid unique references sessions on delete set null,
  last_synced_at timestamptz not null default now(),
  primary key (company_id, id)
);

-- Apart from `members`, because a member is a record that syncs to phones.
create table kiosk_pins (
  company_id uuid not null,
  member_id uuid not null,
  salt text not null,
  hash text not null,
  primary key (company_id, member_id),
  foreign key (company_id, member_id) references members
);
