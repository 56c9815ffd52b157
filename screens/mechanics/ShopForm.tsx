import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { OverflowMenu } from '../../components/MenuSheet';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { Mutation } from '../../domain/mutations';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation } from '../../navigation/routes';
import { AddOnNotice } from './AddOnNotice';

interface ShopFormProps<Values extends FieldValues> extends ComponentProps<
  typeof FormScreen<Values>
> {
  /** Whether the record to edit, or its parent, does not exist. Read once, when the screen opens. */
  isMissing: boolean;
  /** Adds a delete action to the "…" menu. */
  deletion?: { title: string; message: string; mutation: Mutation };
}

/** The frame of every shop editor: a form with the missing state and an optional delete action. */
export function ShopForm<Values extends FieldValues>(props: ShopFormProps<Values>): ReactElement {
  const { isMissing, deletion, children, ...screenProps } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const [wasMissing] = useState(isMissing);
  const [isDeleted, setIsDeleted] = useState(false);

  // The screen is left in an effect, after the render that has lifted the discard guard.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  function handleDelete(mutation: Mutation): void {
    if (submit(mutation)) {
      screenProps.form.reset();
      setIsDeleted(true);
    }
  }

  if (wasMissing) {
    return <UnavailableScreen title={screenProps.title} reason="missing" />;
  }
  return (
    <FormScreen
      {...screenProps}
      actions={
        deletion && (
          <OverflowMenu
            title={screenProps.title}
            items={[
              {
                title: deletion.title,
                icon: 'trash-outline',
                isDestructive: true,
                confirmation: {
                  title: deletion.title,
                  message: deletion.message,
                  confirmTitle: t('common.delete'),
                },
                onPress: () => handleDelete(deletion.mutation),
              },
            ]}
          />
        )
      }
    >
      <AddOnNotice />
      {children}
    </FormScreen>
  );
}
