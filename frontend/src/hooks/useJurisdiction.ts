import type { Shed, Vendor, Village } from '@/types/directory';
import type { ApiQuery } from './useApiQuery';
import { useRecord } from './useRecord';
import { useWholeList } from './useWholeList';

const STEADY = { poll: false };

export function useVillages(): ApiQuery<Village[]> {
  return useWholeList('/villages', undefined, STEADY);
}

export function useSheds(): ApiQuery<Shed[]> {
  return useWholeList('/sheds', undefined, STEADY);
}

export function useShed(id: string | undefined): ApiQuery<Shed> {
  return useRecord<Shed>('/sheds', id, STEADY);
}

export function useVendors(): ApiQuery<Vendor[]> {
  return useWholeList('/vendors', undefined, STEADY);
}
