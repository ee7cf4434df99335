import { useQuery } from '@tanstack/react-query';
import { fetchFields } from '../../services/fields.api.ts';
import { queryKeys } from './queryKeys.ts';

export const useFields = () => useQuery({ queryKey: queryKeys.fields, queryFn: fetchFields });
