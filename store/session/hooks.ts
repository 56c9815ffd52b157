import type { Company } from '../../domain/company/records';
import { hasPermission, type Actor, type Permission } from '../../domain/permissions';
import { useAppSelector } from '../hooks';
import { selectActor, selectCompany } from './selectors';

export function useActor(): Actor {
  return useAppSelector(selectActor);
}

export function useCompany(): Company {
  return useAppSelector(selectCompany);
}

export function usePermission(permission: Permission): boolean {
  return useAppSelector(state => hasPermission(selectActor(state).role, permission));
}
