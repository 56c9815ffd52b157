alter table invoices
  add column kind text not null default 'sale' check (kind in ('sale', 'openingBalance')),
  alter column number drop not null,
  add check ((kind = 'sale') = (number is not null)),
  add check (kind = 'sale' or (tax = 0 and job_id is null));
