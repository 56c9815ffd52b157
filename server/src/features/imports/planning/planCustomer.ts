import { randomUUID } from 'node:crypto';
import { formatCents } from '@domain/format';
import { findMatchingSite, findMatchingWell, isSameEquipment } from '@domain/imports/matching';
import type { ImportMessage } from '@domain/imports/messages';
import { addOpeningBalance } from '@domain/imports/openingBalance';
import type { CustomerDraft, EquipmentDraft, SiteDraft, WellDraft } from '../reading/drafts';
import { deriveCustomerId, type CustomerIndex } from './customerIndex';
import { compareFields } from './differences';
import type { Workspace } from './workspace';

// Each function finds or adds one record, and appends what the user should know to `messages`.
interface RowScope {
  workspace: Workspace;
  messages: ImportMessage[];
}

function planEquipment({ workspace }: RowScope, wellId: string, draft: EquipmentDraft): void {
  if (
    workspace.findRecords('equipment', 'wellId', wellId).some(item => isSameEquipment(item, draft))
  ) {
    return;
  }
  const { installedAt, ...fields } = draft;
  const id = randomUUID();
  workspace.applyMutation({ type: 'installEquipment', input: { id, wellId, ...fields } });
  if (installedAt) {
    workspace.applyMutation({ type: 'updateEquipment', input: { id, installedAt } });
  }
}

function planWell({ workspace, messages }: RowScope, siteId: string, draft: WellDraft): string {
  const wells = workspace.findRecords('well', 'siteId', siteId);
  const well = draft.id
    ? workspace.getRecord('well', draft.id)
    : findMatchingWell(wells, draft.fields);
  if (well) {
    const comparison = compareFields(draft.fields, well, workspace.isAdded('well', well.id));
    messages.push(...comparison.messages);
    workspace.applyMutation({ type: 'updateWell', input: { id: well.id, ...comparison.patch } });
    return well.id;
  }
  const id = draft.id ?? randomUUID();
  const name = draft.fields.name || (wells.length === 0 ? 'Well' : `Well ${wells.length + 1}`);
  workspace.applyMutation({ type: 'createWell', input: { id, siteId, ...draft.fields, name } });
  if (draft.archived) {
    workspace.applyMutation({ type: 'archiveWell', input: { id } });
  }
  return id;
}

function planSite({ workspace, messages }: RowScope, customerId: string, draft: SiteDraft): string {
  const site = draft.id
    ? workspace.getRecord('site', draft.id)
    : findMatchingSite(
        workspace.findRecords('site', 'customerId', customerId),
        draft.fields.address,
      );
  if (site) {
    const fields = { ...draft.fields, address: site.address };
    const comparison = compareFields(fields, site, workspace.isAdded('site', site.id));
    messages.push(...comparison.messages);
    workspace.applyMutation({ type: 'updateSite', input: { id: site.id, ...comparison.patch } });
    return site.id;
  }
  const id = draft.id ?? randomUUID();
  workspace.applyMutation({ type: 'createSite', input: { id, customerId, ...draft.fields } });
  if (draft.archived) {
    workspace.applyMutation({ type: 'archiveSite', input: { id } });
  }
  return id;
}

/** A customer has one opening balance, however many rows or files repeat it. */
function planBalance({ workspace, messages }: RowScope, customerId: string, cents: number): void {
  const invoice = workspace
    .findRecords('invoice', 'customerId', customerId)
    .find(({ kind }) => kind === 'openingBalance');
  if (!invoice) {
    const steps = addOpeningBalance({ id: randomUUID(), customerId, cents }, workspace.context);
    workspace.runSteps(steps, { unitCents: cents });
  } else if (invoice.total !== cents) {
    messages.push({
      code: 'balance_kept',
      values: { storedAmount: formatCents(invoice.total), amount: formatCents(cents) },
    });
  }
}

function planContact(
  { workspace, messages }: RowScope,
  index: CustomerIndex,
  draft: CustomerDraft,
): string {
  const customer = index.findCustomer(draft);
  if (customer) {
    const comparison = compareFields(
      draft.fields,
      customer,
      workspace.isAdded('customer', customer.id),
    );
    messages.push(...comparison.messages);
    if (customer.archived && !draft.archived) {
      messages.push({ code: 'customer_archived' });
    }
    workspace.applyMutation({
      type: 'updateCustomer',
      input: { id: customer.id, ...comparison.patch },
    });
    return customer.id;
  }
  const id = deriveCustomerId(draft) ?? randomUUID();
  workspace.applyMutation(
    { type: 'createCustomer', input: { id, ...draft.fields } },
    draft.createdAt,
  );
  if (draft.archived) {
    workspace.applyMutation({ type: 'archiveCustomer', input: { id } });
  }
  return id;
}

/** Adds to `workspace` whatever it lacks of `draft`, and returns the messages of the row. */
export function planCustomer(
  workspace: Workspace,
  index: CustomerIndex,
  draft: CustomerDraft,
): ImportMessage[] {
  const scope = { workspace, messages: [...draft.messages] };
  const customerId = planContact(scope, index, draft);
  for (const site of draft.sites) {
    const siteId = planSite(scope, customerId, site);
    if (site.well) {
      const wellId = planWell(scope, siteId, site.well);
      site.well.equipment.forEach(item => planEquipment(scope, wellId, item));
    }
  }
  if (draft.balanceCents > 0) {
    planBalance(scope, customerId, draft.balanceCents);
  }
  const customer = workspace.getRecord('customer', customerId);
  if (customer) {
    index.addCustomer(customer, draft.sourceId);
  }
  return scope.messages;
}
