create table invites (
  company_id uuid not null references companies (company_id),
  id uuid not null,
  email text not null check (email = lower(email)),
  role text not null check (role in ('owner', 'office', 'tech', 'mechanic')),
  sent_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (company_id, id),
  unique (email, company_id)
);

-- Apart from the invite, because an invite is a record that syncs to phones.
create table invite_codes (
  company_id uuid not null,
  invite_id uuid not null,
  code_hash text not null unique,
  primary key (company_id, invite_id),
  foreign key (company_id, invite_id) references invites on delete cascade
);

-- A session acts as one member for life, so that the phone of a former member can never sync
-- with the company that its user joins next.
alter table sessions
  add company_id uuid,
  add member_id uuid,
  add foreign key (company_id, member_id) references members match full;
create index on sessions (company_id, member_id);
update sessions set company_id = users.company_id, member_id = users.member_id
from users where users.id = sessions.user_id;

-- Set by an owner's reset of the second step. Choosing a new second step then needs that code.
alter table users add reset_code_hash text;

alter table sign_in_challenges
  -- Set when a signed-in user changes the second step. Such a challenge cannot sign in.
  add session_id uuid references sessions on delete cascade,
  -- Set by a password reset, and copied to the user once the second step is verified.
  add new_password_hash text;

create table recovery_codes (
  user_id uuid not null references users on delete cascade,
  code_hash text not null,
  primary key (user_id, code_hash)
);

create table password_resets (
  token_hash text primary key,
  email text not null,
  code_hash text not null,
  expires_at timestamptz not null
);
