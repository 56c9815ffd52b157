import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import { useRecords } from '../../store/records/hooks';
import { sortByText } from '../../utils/sorting';

/** Chooses the form's `memberId`. Former members come last, since they can still be owed time. */
export function MemberField(): ReactElement {
  const { t } = useTranslation();
  const members = sortByText(useRecords('member'), member => member.name);
  const options = [
    ...members.filter(member => member.active),
    ...members.filter(member => !member.active),
  ].map(member => ({ value: member.id, label: member.name }));
  return <SelectField name="memberId" label={t('time.person')} options={options} />;
}
