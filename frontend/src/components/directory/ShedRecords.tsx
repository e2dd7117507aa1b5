import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequests } from '@/hooks/useRequests';
import type { Shed } from '@/types/directory';
import { RequestCard } from '../requests/RequestCard';
import { PagedList } from '../ui/PagedList';
import { Segmented } from '../ui/Segmented';
import { ShedDeliveries } from './ShedDeliveries';
import { ShedFacts } from './ShedFacts';

const LISTS = ['requests', 'deliveries'] as const;

/** A shed's facts, above its requests or its deliveries. */
export function ShedRecords({ shed }: { shed: Shed }): ReactElement {
  const { t } = useTranslation();
  const [list, setList] = useState<(typeof LISTS)[number]>('requests');
  const requests = useRequests(
    list === 'requests' ? { shedId: shed.id } : null,
  );
  const header = (
    <>
      <ShedFacts shed={shed} />
      <Segmented
        label={t('directory.records')}
        options={LISTS.map((value) => ({
          value,
          label: t(`common.tabs.${value}`),
        }))}
        value={list}
        onChange={setList}
      />
    </>
  );

  if (list === 'deliveries')
    return <ShedDeliveries shedId={shed.id} header={header} />;
  return (
    <PagedList
      query={requests}
      header={header}
      renderItem={(request) => <RequestCard request={request} />}
      empty={{
        icon: 'clipboard-text-outline',
        title: t('requests.list.empty'),
      }}
    />
  );
}
