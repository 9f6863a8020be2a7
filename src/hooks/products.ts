import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  type BranchPriceUpdate,
  createProduct,
  type ListProductsData,
  type ProductCreate,
  type ProductRead,
  type ProductUpdate,
  setBranchPrice,
  updateProduct,
} from '../services/generated';
import { getProductOptions, listProductsInfiniteOptions } from '../services/queries';
import { type PagedQuery, usePagedQuery } from './paging';
import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useProducts(query: ListProductsData['query']): PagedQuery<ProductRead> {
  return usePagedQuery(listProductsInfiniteOptions({ query }));
}

export function useProduct(id: string): UseQueryResult<ProductRead> {
  return useQuery(getProductOptions({ path: { id } }));
}

export function useCreateProduct(): ApiMutation<ProductCreate, ProductRead> {
  return useApiMutation(body => createProduct({ body }));
}

export function useUpdateProduct(id: string): ApiMutation<ProductUpdate, ProductRead> {
  return useApiMutation(body => updateProduct({ path: { id }, body }));
}

export function useSetBranchPrice(): ApiMutation<BranchPriceUpdate, ProductRead> {
  return useApiMutation(body => setBranchPrice({ body }));
}
