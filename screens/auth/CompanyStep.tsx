import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { OverflowMenu } from '../../components/MenuSheet';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session/actions';
import { formatWrappableEmail } from '../../utils/emailText';
import { StepScreen, type StepScreenProps } from './StepScreen';

interface CompanyStepProps<Values extends FieldValues> extends StepScreenProps<Values> {
  /** The button that leads from creating a company to joining one, or back. */
  switchTitle: string;
  onSwitch(): void;
}

export function CompanyStep<Values extends FieldValues>(
  props: CompanyStepProps<Values>,
): ReactElement {
  const { switchTitle, onSwitch, children, ...stepProps } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const email = formatWrappableEmail(useAppSelector(state => state.session.account?.email ?? ''));
  return (
    <StepScreen
      {...stepProps}
      subtitle={t('auth.company.signedInAs', { email })}
      actions={
        <OverflowMenu
          title={email}
          items={[
            {
              title: t('security.deletion.title'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => navigation.navigate('DeleteAccount'),
            },
          ]}
        />
      }
    >
      {children}
      <ActionButton title={switchTitle} variant="secondary" onPress={onSwitch} />
      <ActionButton title={t('auth.signOut')} variant="plain" onPress={() => dispatch(signOut())} />
    </StepScreen>
  );
}
