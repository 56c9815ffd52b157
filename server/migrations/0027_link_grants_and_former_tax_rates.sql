alter table billing_settings add column former_tax_rates jsonb not null default '[]';

alter table deliveries
  drop constraint deliveries_status_check,
  add check (status in ('queued', 'sent', 'failed', 'revoked'));

-- delivery_id is null for a link that the homeowner app shows.
alter table document_links
  add column delivery_id uuid,
  add column has_payment_details boolean not null default false,
  add foreign key (company_id, delivery_id) references deliveries;
