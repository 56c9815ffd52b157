import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { FlowTestPhase } from '../../domain/wellTests/records';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';

const endMutationTypes = { pumping: 'stopFlowTestPump', recovery: 'finishFlowTest' } as const;

interface FlowTestControlsProps {
  flowTestId: string;
  phase: FlowTestPhase;
}

/** Logs a level in the running `phase`, or ends it. */
export function FlowTestControls({ flowTestId, phase }: FlowTestControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const endSheet = useToggle();
  return (
    <>
      <ButtonRow>
        <ActionButton
          title={t(`wellTests.test.endPhase.${phase}.action`)}
          variant="secondary"
          onPress={endSheet.open}
        />
        <ActionButton
          title={t('wellTests.measurements.log')}
          icon="add"
          onPress={() => navigation.navigate('FlowMeasurementEditor', { flowTestId, phase })}
        />
      </ButtonRow>
      <ConfirmSheet
        title={t(`wellTests.test.endPhase.${phase}.title`)}
        message={t(`wellTests.test.endPhase.${phase}.message`)}
        confirmTitle={t(`wellTests.test.endPhase.${phase}.confirm`)}
        isOpen={endSheet.isOpen}
        onClose={endSheet.close}
        onConfirm={() => submit({ type: endMutationTypes[phase], input: { id: flowTestId } })}
      />
    </>
  );
}
