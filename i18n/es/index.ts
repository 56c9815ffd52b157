import type { Translation } from '../en';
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
import { errors } from './errors';
import { fieldErrors } from './fieldErrors';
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

export const es: Translation = {
  accounting,
  appLock,
  auth,
  billing,
  board,
  brands,
  common,
  crews,
  customers,
  dates,
  documents,
  equipment,
  errors,
  fieldErrors,
  homeowners,
  imports,
  jobs,
  kiosk,
  mechanics,
  more,
  payments,
  security,
  settings,
  setup,
  sizing,
  sync,
  team,
  time,
  today,
  wellTests,
};
