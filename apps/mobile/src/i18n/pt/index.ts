import { common } from './common.ts';
import { diagnose } from './diagnose.ts';
import { errors } from './errors.ts';
import { signIn } from './signIn.ts';

export const pt = {
  common,
  diagnose,
  errors,
  signIn,
};
