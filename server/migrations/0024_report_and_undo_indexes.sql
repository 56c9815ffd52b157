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
