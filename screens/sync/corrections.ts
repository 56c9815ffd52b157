import type { MutationInput, MutationType } from '../../domain/mutations';
import type { AppNavigation } from '../../navigation/routes';
import { billingCorrections } from '../billing/corrections';
import { crewCorrections } from '../crews/corrections';
import { customerCorrections } from '../customers/corrections';
import { equipmentCorrections } from '../equipment/corrections';
import { homeownerCorrections } from '../homeowners/corrections';
import { jobCorrections } from '../jobs/corrections';
import { mechanicCorrections } from '../mechanics/corrections';
import { profileCorrections } from '../settings/corrections';
import { setupCorrections } from '../setup/corrections';
import { sizingCorrections } from '../sizing/corrections';
import { timeCorrections } from '../time/corrections';
import { wellTestCorrections } from '../wellTests/corrections';

type OpenEditor<Input> = (navigation: AppNavigation, input: Input, rejectedId: string) => void;

/** Opens the editor in which a rejected mutation is corrected. Other types can only be retried. */
export type Corrections = { [T in MutationType]?: OpenEditor<MutationInput<T>> };

const corrections: Corrections = {
  ...customerCorrections,
  ...setupCorrections,
  ...crewCorrections,
  ...jobCorrections,
  ...equipmentCorrections,
  ...billingCorrections,
  ...profileCorrections,
  ...sizingCorrections,
  ...timeCorrections,
  ...wellTestCorrections,
  ...homeownerCorrections,
  ...mechanicCorrections,
};

export function findCorrection(type: MutationType): OpenEditor<unknown> | undefined {
  return corrections[type] as OpenEditor<unknown> | undefined;
}
