import type { en } from '../en';
import { advice } from './advice';
import { backup } from './backup';
import { common } from './common';
import { csv } from './csv';
import { dates } from './dates';
import { entry } from './entry';
import { feedback } from './feedback';
import { history } from './history';
import { home } from './home';
import { members } from './members';
import { onboarding } from './onboarding';
import { photo } from './photo';
import { readings } from './readings';
import { reminders } from './reminders';
import { reports } from './reports';
import { settings } from './settings';
import { trends } from './trends';
import { units } from './units';
import { urgent } from './urgent';
import { validation } from './validation';

export const zhHant: typeof en = {
  advice,
  backup,
  common,
  csv,
  dates,
  entry,
  feedback,
  history,
  home,
  members,
  onboarding,
  photo,
  readings,
  reminders,
  reports,
  settings,
  trends,
  units,
  urgent,
  validation,
};
