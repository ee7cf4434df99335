import { admin } from './admin.ts';
import { alerts } from './alerts.ts';
import { chat } from './chat.ts';
import { common } from './common.ts';
import { diagnose } from './diagnose.ts';
import { errors } from './errors.ts';
import { fields } from './fields.ts';
import { history } from './history.ts';
import { paywall } from './paywall.ts';
import { rating } from './rating.ts';
import { result } from './result.ts';
import { settings } from './settings.ts';
import { signIn } from './signIn.ts';

export const pt = {
  admin,
  alerts,
  chat,
  common,
  diagnose,
  errors,
  fields,
  history,
  paywall,
  rating,
  result,
  settings,
  signIn,
};
