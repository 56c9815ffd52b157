import { createHash } from 'node:crypto';
import type { Customer } from '@domain/customers/records';
import { normalizeText } from '@domain/customers/searchText';
import { findMatchingSite, hasComparableContact, listContactKeys } from '@domain/imports/matching';
import type { CustomerDraft } from '../reading/drafts';
import type { Workspace } from './workspace';

/** The same customer of the same tool gets the same UUID, so that a second import finds it. */
export function deriveCustomerId({ id, sourceId, fields }: CustomerDraft): string | undefined {
  if (id || !sourceId) {
    return id;
  }
  const hex = createHash('sha256')
    .update(`${sourceId}|${normalizeText(fields.name)}`)
    .digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function listStreetKeys(name: string, addresses: string[]): string[] {
  const nameKey = normalizeText(name);
  return addresses.map(address => `${nameKey}|${normalizeText(address).split(' ')[0]}`);
}

/** Finds the customer that a row means, among the existing ones and those of earlier rows. */
export class CustomerIndex {
  private readonly workspace: Workspace;
  private readonly idsByKey = new Map<string, string[]>();
  private readonly sourceIdsByCustomerId = new Map<string, string>();

  constructor(workspace: Workspace) {
    this.workspace = workspace;
  }

  addCustomer(customer: Customer, sourceId?: string): void {
    const addresses = this.workspace
      .findRecords('site', 'customerId', customer.id)
      .map(site => site.address);
    const keys = [
      normalizeText(customer.name),
      ...listContactKeys(customer),
      ...listStreetKeys(customer.name, addresses),
    ];
    for (const key of keys) {
      const ids = this.idsByKey.get(key);
      if (!ids) {
        this.idsByKey.set(key, [customer.id]);
      } else if (!ids.includes(customer.id)) {
        ids.push(customer.id);
      }
    }
    if (sourceId) {
      this.sourceIdsByCustomerId.set(customer.id, sourceId);
    }
  }

  /** Prefers the ID, then the name with a contact, then with an address, then the name alone. */
  findCustomer(draft: CustomerDraft): Customer | undefined {
    const { fields, sites } = draft;
    const id = deriveCustomerId(draft);
    const identifiedCustomer = id ? this.workspace.getRecord('customer', id) : undefined;
    if (identifiedCustomer || draft.id) {
      return identifiedCustomer;
    }
    const addresses = sites.map(site => site.fields.address);
    const hasAddress = (customer: Customer): boolean =>
      addresses.some(address =>
        findMatchingSite(this.workspace.findRecords('site', 'customerId', customer.id), address),
      );
    return (
      this.listCandidates(listContactKeys(fields), draft)[0] ??
      this.listCandidates(listStreetKeys(fields.name, addresses), draft).find(hasAddress) ??
      this.listCandidates([normalizeText(fields.name)], draft).find(
        customer => !hasComparableContact(customer, fields),
      )
    );
  }

  /** Leaves out the customers that an earlier row matched under another `sourceId`. */
  private listCandidates(keys: string[], { sourceId }: CustomerDraft): Customer[] {
    return keys
      .flatMap(key => this.idsByKey.get(key) ?? [])
      .filter(id => !sourceId || (this.sourceIdsByCustomerId.get(id) ?? sourceId) === sourceId)
      .flatMap(id => this.workspace.getRecord('customer', id) ?? []);
  }
}
