import { defaultDesignOptions } from '@domain/pumps/design';
import { readPdfPages } from './pdfText';
import { buildSizingRun } from './records';

export async function downloadPages(member, path, query = {}) {
  const response = await member.api
    .get(path)
    .query(query)
    .expect(200)
    .expect('Content-Type', 'application/pdf');
  return readPdfPages(response.body);
}

export async function downloadText(member, path, query = {}) {
  return (await downloadPages(member, path, query)).join('\n');
}

export function buildUnsavedSizing(fields = {}) {
  const { inputs } = buildSizingRun(null);
  return {
    wellId: null,
    inputs,
    pipeOptionId: null,
    options: defaultDesignOptions,
    chosenModel: null,
    ...fields,
  };
}
