import { useEffect, useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshAccount } from '../../store/session/actions';
import { CreateCompany } from './CreateCompany';
import { JoinCompany } from './JoinCompany';
import { useLinkedInviteCode } from './useInviteLink';

/** The first screen of a user with no company. An invite leads to joining, and otherwise to setup. */
export function ChooseCompany(): ReactElement {
  const dispatch = useAppDispatch();
  const linkedCode = useLinkedInviteCode();

  useEffect(() => {
    // Offline, the account from sign-in serves.
    dispatch(refreshAccount()).catch(() => undefined);
  }, [dispatch]);

  return <CompanyForms key={linkedCode} linkedCode={linkedCode} />;
}

function CompanyForms({ linkedCode }: { linkedCode: string | null }): ReactElement {
  const isInvited = useAppSelector(state => Boolean(state.session.account?.invitation));
  const [isJoining, setIsJoining] = useState(isInvited || linkedCode !== null);
  return isJoining ? (
    <JoinCompany initialCode={linkedCode ?? ''} onCreate={() => setIsJoining(false)} />
  ) : (
    <CreateCompany onJoin={() => setIsJoining(true)} />
  );
}
