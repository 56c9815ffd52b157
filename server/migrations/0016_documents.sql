create table overdue_reminders (
  company_id uuid not null,
  invoice_id uuid not null,
  date date not null,
  primary key (company_id, invoice_id, date),
  foreign key (company_id, invoice_id) references invoices
);

create index invoices_outstanding on invoices (company_id, due_date)
  where status in ('sent', 'partial');
