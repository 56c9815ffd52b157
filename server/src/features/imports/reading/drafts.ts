import type { PriceItem } from '@domain/company/records';
import type { CustomerFields, SiteFields, WellFields } from '@domain/customers/records';
import type { Equipment, EquipmentRatings } from '@domain/equipment/records';
import type { ImportMessage } from '@domain/imports/messages';

// A draft is what one row says, before it is validated and matched against existing records.

interface Draft<Fields> {
  /** Set by Wellhead's own export, whose records are matched by ID alone. */
  id?: string;
  fields: Fields;
  archived: boolean;
}

export type EquipmentDraft = Pick<Equipment, 'type' | 'make' | 'model' | 'serial' | 'installedAt'> &
  Partial<EquipmentRatings>;

export interface WellDraft extends Draft<WellFields> {
  equipment: EquipmentDraft[];
}

export interface SiteDraft extends Draft<SiteFields> {
  well: WellDraft | null;
}

export interface CustomerDraft extends Draft<CustomerFields> {
  /** The customer's ID in the tool that wrote the file. It keeps namesakes apart. */
  sourceId?: string;
  createdAt?: string;
  balanceCents: number;
  sites: SiteDraft[];
  messages: ImportMessage[];
}

export type PriceItemDraft = Omit<PriceItem, 'id'>;
