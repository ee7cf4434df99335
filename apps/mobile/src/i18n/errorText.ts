import { t } from 'i18next';
import { errorCode } from '../../services/serviceError.ts';
import { errors } from './en/errors.ts';

const isWorded = (code: string): code is keyof typeof errors => code in errors;

export const textForCode = (code: string): string =>
  t(`errors.${isWorded(code) ? code : 'internal'}`);

export const errorText = (error: unknown): string => textForCode(errorCode(error));
