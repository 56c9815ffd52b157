create table document_links (
  token_hash text primary key,
  company_id uuid not null,
  quote_id uuid,
  invoice_id uuid,
  check (num_nonnulls(quote_id, invoice_id) = 1),
  foreign key (company_id, quote_id) references quotes,
  foreign key (company_id, invoice_id) references invoices
);

-- The gateway's account has the company's ID. Every event up to reconciled_sequence is applied.
create table payment_accounts (
  company_id uuid primary key references companies (company_id),
  reconciled_sequence integer not null default 0,
  bank_label text not null default '',
  pending_reason text not null default ''
);

-- The gateway's events that have been applied, so that a repeat is ignored.
create table payment_events (
  company_id uuid not null references payment_accounts,
  sequence integer not null check (sequence > 0),
  type text not null check (type in ('account', 'payment', 'payout')),
  primary key (company_id, sequence)
);

create table payouts (
  company_id uuid not null references companies (company_id),
  id uuid not null,
  status text not null check (status in ('in_transit', 'paid', 'failed')),
  cents bigint not null check (cents > 0),
  fee_cents bigint not null check (fee_cents >= 0),
  arrival_date date not null,
  bank_label text not null,
  failure_reason text not null,
  payment_external_ids jsonb not null,
  primary key (company_id, id)
);
