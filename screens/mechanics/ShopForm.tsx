import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DeleteMenu } from '../../components/DeleteMenu';
import { FormScreen } from '../../components/forms/FormScreen';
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
          <DeleteMenu
            title={screenProps.title}
            actionTitle={deletion.title}
            message={deletion.message}
            onDelete={() => handleDelete(deletion.mutation)}
          />
        )
      }
    >
      <AddOnNotice />
      {children}
    </FormScreen>
  );
}
