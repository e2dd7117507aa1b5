import type { Shed, Vendor, Village } from '@/types/directory';
import { type ApiQuery, STEADY } from './useApiQuery';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useRecord } from './useRecord';
import { useWholeList } from './useWholeList';

/** A supervisor's villages, each with the sheds that serve it. */
export function useJurisdiction(): PagedQuery<Village & { sheds: Shed[] }> {
  const villages = usePagedQuery<Village>('/villages', undefined, STEADY);
  const { data: sheds, ...shedsState } = useWholeList<Shed>(
    '/sheds',
    undefined,
    STEADY,
  );
  if (!sheds) return { ...villages, ...shedsState, items: [], hasMore: false };
  return {
    ...villages,
    items: villages.items.map((village) => ({
      ...village,
      sheds: sheds.filter(({ villageIds }) => villageIds.includes(village.id)),
    })),
    refresh: async () =>
      void (await Promise.all([villages.refresh(), shedsState.refresh()])),
  };
}

export function useShed(id: string | undefined): ApiQuery<Shed> {
  return useRecord<Shed>('/sheds', id, STEADY);
}

export function useVendors(): ApiQuery<Vendor[]> {
  return useWholeList('/vendors', undefined, STEADY);
}
