import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import type { ChosenModel } from '../../domain/pumps/records';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { usePlatform } from '../../store/hooks';
import { showSuccessToast } from '../../utils/toasts';
import { WellPickerSheet } from '../customers/WellPickerSheet';
import type { SizingDraft } from './Stack';

interface SaveSizingButtonProps {
  draft: SizingDraft;
  chosenModel: ChosenModel | null;
}

/** Saves a sizing to its well, asking which well if it has none, and then shows that well. */
export function SaveSizingButton({ draft, chosenModel }: SaveSizingButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const { generateId } = usePlatform();
  const wellPicker = useToggle();
  // One ID for the life of the button, so that a double tap cannot save two sizings.
  const [id] = useState(() => generateId());

  function saveToWell(wellId: string): void {
    if (submit({ type: 'saveSizingRun', input: { ...draft, id, wellId, chosenModel } })) {
      showSuccessToast(t('sizing.save.done'));
      // Returns to the well that the sizing started from, or else replaces this screen with it.
      navigation.popTo('WellDetail', { wellId });
    }
  }

  return (
    <>
      <ActionButton
        title={t(chosenModel ? 'sizing.save.toWell' : 'sizing.matches.saveWithoutPump')}
        variant={chosenModel ? 'primary' : 'secondary'}
        onPress={() => (draft.wellId ? saveToWell(draft.wellId) : wellPicker.open())}
      />
      <WellPickerSheet toggle={wellPicker} onSelect={saveToWell} />
    </>
  );
}
