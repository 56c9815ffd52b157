import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import type { ProfileFields } from '../../domain/profile/rules';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { useActor } from '../../store/session/hooks';
import { formatWrappableEmail } from '../../utils/emailText';
import { trimValues } from '../../utils/formValues';

export function ProfileEditor({ route }: ScreenProps<'ProfileEditor'>): ReactElement {
  const { t } = useTranslation();
  const member = useRecord('member', useActor().memberId);
  const editor = useRecordEditor<ProfileFields>({
    record: member,
    blankFields: { name: '', phone: '' },
    rejectedId: route.params.rejectedId,
    buildUpdate: changes => ({ type: 'updateProfile', input: changes }),
  });
  const { name, phone } = editor.initialFields;
  const form = useForm({ defaultValues: { name, phone } });
  return (
    <FormScreen
      title={t('settings.profile.title')}
      subtitle={member && formatWrappableEmail(member.email)}
      form={form}
      onSave={values => editor.save(trimValues(values))}
    >
      <TextField name="name" label={t('settings.profile.name')} kind="name" autoComplete="name" />
      <TextField
        name="phone"
        label={t('settings.profile.phone')}
        hint={t('settings.profile.phoneHint')}
        kind="phone"
        autoComplete="tel"
      />
    </FormScreen>
  );
}
