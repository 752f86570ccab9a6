import { archive } from './fr/archive';
import { auth } from './fr/auth';
import { automaticHours } from './fr/automaticHours';
import { check } from './fr/check';
import { common } from './fr/common';
import { declaredImport } from './fr/declaredImport';
import { entry } from './fr/entry';
import { errors } from './fr/errors';
import { home } from './fr/home';
import { jobs } from './fr/jobs';
import { location } from './fr/location';
import { log } from './fr/log';
import { navigation } from './fr/navigation';
import { offices } from './fr/offices';
import { profile } from './fr/profile';
import { punch } from './fr/punch';
import { reminders } from './fr/reminders';
import { reports } from './fr/reports';
import { settings } from './fr/settings';
import { sites } from './fr/sites';
import { support } from './fr/support';
import { sync } from './fr/sync';
import { validation } from './fr/validation';
import { week } from './fr/week';
import { year } from './fr/year';

export const fr = {
  archive,
  auth,
  automaticHours,
  check,
  common,
  declaredImport,
  entry,
  errors,
  home,
  jobs,
  location,
  log,
  navigation,
  offices,
  profile,
  punch,
  reminders,
  reports,
  settings,
  sites,
  support,
  sync,
  validation,
  week,
  year,
};
