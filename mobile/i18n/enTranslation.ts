import { archive } from './en/archive';
import { auth } from './en/auth';
import { automaticHours } from './en/automaticHours';
import { check } from './en/check';
import { common } from './en/common';
import { declaredImport } from './en/declaredImport';
import { entry } from './en/entry';
import { errors } from './en/errors';
import { home } from './en/home';
import { jobs } from './en/jobs';
import { location } from './en/location';
import { log } from './en/log';
import { navigation } from './en/navigation';
import { offices } from './en/offices';
import { profile } from './en/profile';
import { punch } from './en/punch';
import { reminders } from './en/reminders';
import { reports } from './en/reports';
import { settings } from './en/settings';
import { sites } from './en/sites';
import { support } from './en/support';
import { sync } from './en/sync';
import { validation } from './en/validation';
import { week } from './en/week';
import { year } from './en/year';

export const en = {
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
