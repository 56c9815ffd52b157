-- When the daily cleanup first found that no record refers to the file.
alter table files add column unreferenced_since timestamptz;
