import { errorCatalog, type ErrorCode } from '../../domain/errors';
import { fieldErrorMessages, type FieldErrorCode } from '../../domain/fieldErrors';
import { accounting } from './accounting';
import { appLock } from './appLock';
import { auth } from './auth';
import { billing } from './billing';
import { board } from './board';
import { brands } from './brands';
import { common } from './common';
import { crews } from './crews';
import { customers } from './customers';
import { dates } from './dates';
import { documents } from './documents';
import { equipment } from './equipment';
import { homeowners } from './homeowners';
import { imports } from './imports';
import { jobs } from './jobs';
import { kiosk } from './kiosk';
import { mechanics } from './mechanics';
import { more } from './more';
import { payments } from './payments';
import { security } from './security';
import { settings } from './settings';
import { setup } from './setup';
import { sizing } from './sizing';
import { sync } from './sync';
import { team } from './team';
import { time } from './time';
import { today } from './today';
import { wellTests } from './wellTests';

// The English error messages are shared with the server, so they live in `domain/`.
const errors = Object.fromEntries(
  Object.entries(errorCatalog).map(([code, { message }]) => [code, message]),
) as Record<ErrorCode, string>;
const fieldErrors: Record<FieldErrorCode, string> = fieldErrorMessages;

export const en = {
  auth,
  common,
  customers,
  dates,
  errors,
  fieldErrors,
  more,
  setup,
  sizing,
  sync,
  today,
  crews,
  jobs,
  equipment,
  team,
  billing,
  brands,
  settings,
  appLock,
  security,
  board,
  payments,
  documents,
  time,
  wellTests,
  homeowners,
  mechanics,
  kiosk,
  imports,
  accounting,
};

/** The keys that every language must have, with no others. */
export type Translation = typeof en;
