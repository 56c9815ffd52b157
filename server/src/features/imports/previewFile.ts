import type { Company } from '@domain/company/records';
import type { ImportKind } from '@domain/imports/fields';
import { formatImportMessage, type ImportMessage } from '@domain/imports/messages';
import { putRecord, type RecordChange } from '@domain/records';
import { planImport } from './planning/planImport';
import type { RowResult } from './schemas';

const generatedFields = ['id', 'customerId', 'siteId', 'wellId', 'createdAt'];

/** Drops the generated IDs and instants, so that the same file always prints the same. */
function omitGeneratedFields(record: object | null): object {
  return Object.fromEntries(
    Object.entries(record ?? {}).filter(([field]) => !generatedFields.includes(field)),
  );
}

function nestCustomers(additions: RecordChange[]): object[] {
  const childrenByParentId = new Map<string, RecordChange[]>();
  for (const change of additions) {
    const { customerId, siteId, wellId } = change.record as {
      customerId?: string;
      siteId?: string;
      wellId?: string;
    };
    const parentId = customerId ?? siteId ?? wellId;
    if (parentId) {
      childrenByParentId.set(parentId, [...(childrenByParentId.get(parentId) ?? []), change]);
    }
  }
  const listChildren = ({ id }: RecordChange): RecordChange[] => childrenByParentId.get(id) ?? [];
  const nestWell = (well: RecordChange): object => ({
    ...omitGeneratedFields(well.record),
    equipment: listChildren(well).map(item => omitGeneratedFields(item.record)),
  });
  return additions
    .filter(change => change.type === 'customer')
    .map(customer => ({
      ...omitGeneratedFields(customer.record),
      openingBalanceCents:
        listChildren(customer).find(child => child.type === 'invoice')?.record?.total ?? 0,
      sites: listChildren(customer)
        .filter(child => child.type === 'site')
        .map(site => ({
          ...omitGeneratedFields(site.record),
          wells: listChildren(site).map(nestWell),
        })),
    }));
}

function formatMessages(messages: ImportMessage[]): string[] {
  return messages.map(message => formatImportMessage(message));
}

export interface FilePreview {
  records: object[];
  errors: { row: number; messages: string[] }[];
  warnings: { row: number; messages: string[] }[];
  notices: string[];
  ignoredColumns: string[];
}

/** What `content` would add to an empty company. Needs no database. */
export async function previewFile(kind: ImportKind, content: Buffer): Promise<FilePreview> {
  const context = {
    companyId: 'preview',
    memberId: 'preview',
    role: 'owner',
    occurredAt: new Date().toISOString(),
  } as const;
  // The rules of an import read only the company's time zone.
  const company = putRecord('company', { id: context.companyId, timeZone: 'UTC' } as Company);
  const { report, rowResults, additions } = await planImport({ kind, content }, [company], context);
  const listMessages = (results: RowResult[]): FilePreview['errors'] =>
    results
      .filter(result => result.messages.length > 0)
      .map(({ rowNumber, messages }) => ({ row: rowNumber, messages: formatMessages(messages) }));
  return {
    records:
      kind === 'customers'
        ? nestCustomers(additions)
        : additions.map(item => omitGeneratedFields(item.record)),
    errors: listMessages(rowResults.filter(result => result.outcome === 'skipped')),
    warnings: listMessages(rowResults.filter(result => result.outcome !== 'skipped')),
    notices: formatMessages(report.notices),
    ignoredColumns: report.columns
      .filter(({ field, example }) => !field && example && !report.isWellheadExport)
      .map(column => column.title),
  };
}
