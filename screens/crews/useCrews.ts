import { useMemo } from 'react';
import type { Crew } from '../../domain/crews/records';
import { useRecords } from '../../store/records/hooks';
import { sortByText } from '../../utils/sorting';

/** Pads numbers, so that "Crew 2" sorts before "Crew 10". */
function getSortKey({ name }: Crew): string {
  return name.replace(/\d+/g, digits => digits.padStart(6, '0'));
}

/** Every crew by name, including the archived ones. */
export function useCrews(): Crew[] {
  const crews = useRecords('crew');
  return useMemo(() => sortByText(crews, getSortKey), [crews]);
}

export function useActiveCrews(): Crew[] {
  return useCrews().filter(crew => !crew.archived);
}
