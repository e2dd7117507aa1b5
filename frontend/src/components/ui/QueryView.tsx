import type { ReactElement, ReactNode } from 'react';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { ErrorNotice } from './ErrorNotice';
import { Loading } from './Loading';
import { OfflineTag } from './OfflineTag';

interface QueryViewProps<Data> {
  query: ApiQuery<Data>;
  /** For a screen's second query: one Offline tag is enough. */
  hideOfflineTag?: boolean;
  children: (data: Data) => ReactNode;
}

/** Cached data comes first; loading and errors show only when there is none. */
export function QueryView<Data>({
  query,
  hideOfflineTag,
  children,
}: QueryViewProps<Data>): ReactElement {
  if (query.error)
    return <ErrorNotice error={query.error} onRetry={query.refresh} />;
  if (query.data === undefined) return <Loading />;
  return (
    <>
      {!hideOfflineTag && <OfflineTag loadedAt={query.loadedAt} />}
      {children(query.data)}
    </>
  );
}
