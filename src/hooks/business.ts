import { type BusinessRead, type BusinessUpdate, updateBusiness } from '../services/generated';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useUpdateBusiness(): ApiMutation<BusinessUpdate, BusinessRead> {
  return useApiMutation(body => updateBusiness({ body }));
}
