create table billing_settings (
  company_id uuid not null references companies (company_id),
  id uuid not null check (id = company_id),
  payment_status text not null check (payment_status in ('not_connected', 'pending', 'ready')),
  next_quote_number integer not null check (next_quote_number > 0),
  next_invoice_number integer not null check (next_invoice_number > 0),
  default_due_days integer not null check (default_due_days >= 0),
  has_overdue_reminders boolean not null,
  primary key (company_id, id)
);

create table customer_accounts (
  company_id uuid not null,
  id uuid not null,
  is_tax_exempt boolean not null,
  credit_cents bigint not null check (credit_cents >= 0),
  primary key (company_id, id),
  foreign key (company_id, id) references customers
);

create table quotes (
  company_id uuid not null,
  id uuid not null,
  number text not null,
  customer_id uuid not null,
  site_id uuid not null,
  well_id uuid,
  job_id uuid,
  title text not null,
  status text not null check (status in ('draft', 'sent', 'accepted', 'declined')),
  lines jsonb not null,
  notes text not null,
  terms text not null,
  tax_rate numeric(6, 3) not null,
  subtotal bigint not null,
  tax bigint not null check (tax >= 0),
  total bigint not null check (total >= 0),
  deposit_cents bigint not null check (deposit_cents between 0 and total),
  paid_cents bigint not null check (paid_cents >= 0),
  pending_cents bigint not null check (pending_cents >= 0),
  payment_ids jsonb not null,
  valid_until date,
  accepted_by_name text,
  created_at timestamptz not null,
  sent_at timestamptz,
  handed_over_at timestamptz,
  answered_at timestamptz,
  primary key (company_id, id),
  unique (company_id, number),
  unique (company_id, job_id),
  check ((status = 'accepted') = (job_id is not null)),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, site_id) references sites,
  foreign key (company_id, well_id) references wells,
  foreign key (company_id, job_id) references jobs
);
create index on quotes (company_id, customer_id);

create table invoices (
  company_id uuid not null,
  id uuid not null,
  number text not null,
  customer_id uuid not null,
  site_id uuid,
  job_id uuid,
  quote_id uuid,
  status text not null check (status in ('draft', 'sent', 'partial', 'paid', 'void')),
  issue_date date not null,
  due_date date not null check (due_date >= issue_date),
  lines jsonb not null,
  notes text not null,
  terms text not null,
  tax_rate numeric(6, 3) not null,
  subtotal bigint not null,
  tax bigint not null check (tax >= 0),
  total bigint not null check (total >= 0),
  paid_cents bigint not null check (paid_cents between 0 and total),
  pending_cents bigint not null check (pending_cents >= 0),
  payment_ids jsonb not null,
  last_payment_date date,
  created_at timestamptz not null,
  sent_at timestamptz,
  handed_over_at timestamptz,
  voided_at timestamptz,
  primary key (company_id, id),
  unique (company_id, number),
  check (status <> 'void' or paid_cents = 0),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, site_id) references sites,
  foreign key (company_id, job_id) references jobs,
  foreign key (company_id, quote_id) references quotes
);
create index on invoices (company_id, customer_id);
create index on invoices (company_id, job_id);
create unique index invoices_one_per_job on invoices (company_id, job_id) where status <> 'void';

create table payments (
  company_id uuid not null,
  id uuid not null,
  customer_id uuid not null,
  quote_id uuid,
  invoice_id uuid,
  method text not null check (method in ('card', 'ach', 'cash', 'check', 'credit')),
  cents bigint not null check (cents > 0),
  status text not null check (status in ('pending', 'succeeded', 'failed')),
  date date not null,
  check_number text not null,
  external_id text,
  label text not null,
  member_id uuid,
  failure jsonb,
  refunds jsonb not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  unique (company_id, external_id),
  check (quote_id is not null or invoice_id is not null),
  check ((method in ('card', 'ach')) = (external_id is not null)),
  check ((status = 'failed') = (failure is not null)),
  foreign key (company_id, customer_id) references customers,
  foreign key (company_id, quote_id) references quotes,
  foreign key (company_id, invoice_id) references invoices,
  foreign key (company_id, member_id) references members
);
create index on payments (company_id, customer_id);
create index on payments (company_id, quote_id);
create index on payments (company_id, invoice_id);

create table deliveries (
  company_id uuid not null,
  id uuid not null,
  quote_id uuid,
  invoice_id uuid,
  method text not null check (method in ('email', 'text')),
  recipient text not null,
  status text not null check (status in ('queued', 'sent', 'failed')),
  failure_reason text not null,
  created_at timestamptz not null,
  primary key (company_id, id),
  check (num_nonnulls(quote_id, invoice_id) = 1),
  foreign key (company_id, quote_id) references quotes,
  foreign key (company_id, invoice_id) references invoices
);
create index on deliveries (company_id, quote_id);
create index on deliveries (company_id, invoice_id);
