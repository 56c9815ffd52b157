-- A preview stores its plan as unsaved batches. The run saves them as they are, unless a record
-- that the plan depends on has a version above `planned_version`.
-- Earlier drafts and runs have no such batches.
delete from imports where status = 'draft';
update imports set status = 'failed', content = null where status = 'running';
alter table imports add column planned_version bigint not null default 0;
alter table imports alter column planned_version drop default;

alter table import_batches
  add column is_saved boolean not null default true,
  drop constraint import_batches_company_id_import_id_fkey,
  add foreign key (company_id, import_id) references imports on delete cascade;
alter table import_batches alter column is_saved set default false;

-- The reports of a date range. A refund or a reversal can belong to a payment of any earlier date.
create index on invoices (company_id, issue_date);
create index on payments (company_id, date);
create index payments_taken_back on payments (company_id) where refunds <> '[]' or status = 'failed';

-- Undoing an import checks these foreign keys once for each record that it deletes.
create index on invoices (company_id, site_id);
create index on quotes (company_id, site_id);
create index on quotes (company_id, well_id);
create index on service_requests (company_id, well_id);
create index on document_links (company_id, invoice_id);
