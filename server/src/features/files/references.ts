import { sql } from 'kysely';

/**
 * A condition on a row of `files`: whether any record refers to it. A column that is missing here
 * loses its files to `deleteUnreferencedFilesJob`, so a test compares this list with the schema.
 */
export const isFileReferenced = sql<boolean>`exists (
  select from (
    select company_id, file_id from job_photos
    union all select company_id, file_id from request_photos
    union all select company_id, photo_file_id from equipment
    union all select company_id, logo_file_id from companies
    union all select company_id, unnest(photo_file_ids) from feedback
  ) as reference
  where reference.company_id = files.company_id and reference.file_id = files.id
)`;
