import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { FilterChips } from '../../components/FilterChips';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { PickerButton } from '../../components/forms/PickerButton';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { ErrorNotice } from '../../components/Notice';
import { OptionSheet, type Option } from '../../components/OptionSheet';
import { addDays } from '../../domain/calendar';
import { findDefaultIndex } from '../../domain/crews/boardOrder';
import type { Job } from '../../domain/jobs/records';
import { useToday } from '../../hooks/useToday';
import { useToggle } from '../../hooks/useToggle';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatError } from '../../utils/errorText';
import { formatLongDate } from '../../utils/format';
import { useCrews } from '../crews/useCrews';
import { moveJobTo, selectJobsAt } from './boardJobs';
import type { Destination } from './dropTarget';

/** The job before `job` where `job` is among `jobs`, and otherwise before its default index. */
function findDefaultPreviousJobId(job: Job, jobs: Job[]): string | null {
  const index = jobs.findIndex(({ id }) => id === job.id);
  return jobs[(index === -1 ? findDefaultIndex(job, jobs) : index) - 1]?.id ?? null;
}

/** Changes the crew, date and order of a job without dragging. */
export function MoveJobSheet({ job, isOpen, onClose }: SheetProps & { job: Job }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const crews = useCrews().filter(crew => !crew.archived || crew.id === job.crewId);
  const dateSheet = useToggle();
  const positionSheet = useToggle();
  const [choices, setChoices] = useState<Partial<Destination>>({});
  const [errorText, setErrorText] = useState<string | null>(null);
  const { crewId = job.crewId, date = job.date } = choices;
  const jobs = useAppSelector(state => selectJobsAt(state, { crewId, date }), shallowEqual);
  const { previousJobId = findDefaultPreviousJobId(job, jobs) } = choices;
  const positions: Option<string | null>[] = [
    { value: null, label: t('board.move.first') },
    ...jobs
      .filter(({ id }) => id !== job.id)
      .map(({ id, title }) => ({ value: id, label: t('board.move.after', { title }) })),
  ];
  const chooseDate = (value: string | null): void => setChoices({ crewId, date: value });

  function handleMove(): void {
    try {
      dispatch(moveJobTo(job, { crewId, date, previousJobId }));
      onClose();
    } catch (error) {
      setErrorText(formatError(error));
    }
  }

  function handleHidden(): void {
    setChoices({});
    setErrorText(null);
  }

  return (
    <ModalSheet
      title={t('board.move.title')}
      isOpen={isOpen}
      onClose={onClose}
      onHidden={handleHidden}
      footer={
        <>
          <ErrorNotice text={errorText} />
          <ActionButton title={t('board.move.submit')} onPress={handleMove} />
        </>
      }
    >
      <AppText variant="rowTitle" numberOfLines={2}>
        {job.title}
      </AppText>
      {crews.length > 0 && (
        <FieldFrame label={t('board.move.crew')}>
          <FilterChips<string | null>
            options={[
              { value: null, label: t('board.unassigned') },
              ...crews.map(crew => ({ value: crew.id, label: crew.name })),
            ]}
            value={crewId}
            onChange={value => setChoices({ crewId: value, date })}
          />
        </FieldFrame>
      )}
      <PickerButton
        label={t('board.move.date')}
        valueText={date ? formatLongDate(date) : undefined}
        placeholder={t('board.noDate')}
        onPress={dateSheet.open}
      />
      <FilterChips
        options={[
          { value: today, label: t('common.today') },
          { value: addDays(today, 1), label: t('board.move.tomorrow') },
          { value: null, label: t('board.noDate') },
        ]}
        value={date}
        onChange={chooseDate}
      />
      {positions.length > 1 && (
        <PickerButton
          label={t('board.move.position')}
          valueText={positions.find(({ value }) => value === previousJobId)?.label}
          onPress={positionSheet.open}
        />
      )}
      <DateTimeSheet
        title={t('board.move.date')}
        mode="date"
        value={date ?? today}
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.close}
        onSelect={chooseDate}
      />
      <OptionSheet
        title={t('board.move.position')}
        options={positions}
        selectedValue={previousJobId}
        isOpen={positionSheet.isOpen}
        onClose={positionSheet.close}
        onSelect={value => setChoices({ crewId, date, previousJobId: value })}
      />
    </ModalSheet>
  );
}
