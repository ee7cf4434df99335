import { chat } from './chat.ts';
import { common } from './common.ts';
import { diagnose } from './diagnose.ts';
import { errors } from './errors.ts';
import { rating } from './rating.ts';
import { result } from './result.ts';
import { signIn } from './signIn.ts';

export const pt = {
  chat,
  common,
  diagnose,
  errors,
  rating,
  result,
  signIn,
};
