-- An import's messages were English sentences, and are now codes that the app translates.
-- A sentence that is already stored is kept under the code stored_text.
create function pg_temp.wrap_sentences(sentences jsonb) returns jsonb language sql as $$
  select coalesce(
    jsonb_agg(
      jsonb_build_object('code', 'stored_text', 'values', jsonb_build_object('sentence', sentence))
      order by index
    ),
    '[]'
  )
  from jsonb_array_elements(sentences) with ordinality as items (sentence, index)
$$;

update imports set
  report = jsonb_set(report, '{notices}', pg_temp.wrap_sentences(report->'notices')),
  row_results = (
    select coalesce(
      jsonb_agg(
        jsonb_set(result, '{messages}', pg_temp.wrap_sentences(result->'messages')) order by index
      ),
      '[]'
    )
    from jsonb_array_elements(row_results) with ordinality as results (result, index)
  );

drop function pg_temp.wrap_sentences;
