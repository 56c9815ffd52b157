create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  name text not null,
  password_hash text not null,
  second_step_method text check (second_step_method in ('sms', 'authenticator')),
  sms_phone text,
  encrypted_totp_secret text,
  last_totp_step bigint not null default 0,
  company_id uuid,
  member_id uuid,
  created_at timestamptz not null default now(),
  unique (company_id, member_id),
  foreign key (company_id, member_id) references members match full
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id uuid not null references users on delete cascade,
  device_name text not null,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now()
);
create index on sessions (user_id);

-- An account is created only when the code mailed to its address has been entered.
create table sign_ups (
  token_hash text primary key,
  email text not null,
  name text not null,
  password_hash text not null,
  code_hash text not null,
  expires_at timestamptz not null
);

-- A sign-in whose password was right and whose second step is outstanding.
create table sign_in_challenges (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  -- True when the method below is being chosen, and is copied to the user once it is verified.
  is_enrollment boolean not null,
  method text check (method in ('sms', 'authenticator')),
  sms_phone text,
  encrypted_totp_secret text,
  code_hash text,
  expires_at timestamptz not null
);
create index on sign_in_challenges (user_id);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
