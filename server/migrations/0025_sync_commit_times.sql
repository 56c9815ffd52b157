-- For pruning. now() would be the transaction's start, which precedes the wait for the company's lock.
alter table sync_commits add created_at timestamptz not null default clock_timestamp();
