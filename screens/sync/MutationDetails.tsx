import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import type { Mutation } from '../../domain/mutations';
import { useAppSelector } from '../../store/hooks';
import { describeInput } from './describeInput';
import { describeSubject } from './describeSubject';

/** What a change concerns, and what the user typed into it. */
export function MutationDetails({ mutation }: { mutation: Mutation }): ReactElement {
  const subject = useAppSelector(state => describeSubject(state.replica.tables, mutation));
  const description = describeInput(mutation);
  return (
    <>
      {subject !== '' && <AppText variant="secondary">{subject}</AppText>}
      {description !== '' && <AppText selectable>{description}</AppText>}
    </>
  );
}
