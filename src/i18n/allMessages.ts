import { about } from './messages/about';
import { appLock } from './messages/appLock';
import { backup } from './messages/backup';
import { calendar } from './messages/calendar';
import { chat } from './messages/chat';
import { common } from './messages/common';
import { customers } from './messages/customers';
import { formats } from './messages/formats';
import { invoice } from './messages/invoice';
import { onboarding } from './messages/onboarding';
import { orderDetail } from './messages/orderDetail';
import { payments } from './messages/payments';
import { peakDay } from './messages/peakDay';
import { photos } from './messages/photos';
import { pro } from './messages/pro';
import { reminders } from './messages/reminders';
import { report } from './messages/report';
import { search } from './messages/search';
import { settings } from './messages/settings';
import { shopping } from './messages/shopping';
import { staff } from './messages/staff';
import { startup } from './messages/startup';
import { stats } from './messages/stats';
import { status } from './messages/status';
import { sync } from './messages/sync';
import { tabs } from './messages/tabs';
import { today } from './messages/today';
import { validation } from './messages/validation';
import { wizard } from './messages/wizard';

/** One file per area holds both languages. A key is `<area>.<name>`. */
export const MESSAGES = {
  about,
  appLock,
  backup,
  calendar,
  chat,
  common,
  customers,
  formats,
  invoice,
  onboarding,
  orderDetail,
  payments,
  peakDay,
  photos,
  pro,
  reminders,
  report,
  search,
  settings,
  shopping,
  staff,
  startup,
  stats,
  status,
  sync,
  tabs,
  today,
  validation,
  wizard,
};
