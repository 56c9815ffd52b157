import type { MutationInput, MutationType } from '../../domain/mutations';
import type { AppNavigation } from '../../navigation/routes';
import { customerCorrections } from '../customers/corrections';
import { setupCorrections } from '../setup/corrections';

type OpenEditor<Input> = (navigation: AppNavigation, input: Input, rejectedId: string) => void;

/** Opens the editor in which a rejected mutation is corrected. Other types can only be retried. */
export type Corrections = { [T in MutationType]?: OpenEditor<MutationInput<T>> };

const corrections: Corrections = {
  ...customerCorrections,
  ...setupCorrections,
};

export function findCorrection(type: MutationType): OpenEditor<unknown> | undefined {
  return corrections[type] as OpenEditor<unknown> | undefined;
}
