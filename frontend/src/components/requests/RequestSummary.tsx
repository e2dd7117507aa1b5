import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deliveryDates } from '#rules/schedule';
import { useFormat } from '@/hooks/useFormat';
import { useRequestFacts } from '@/hooks/useRequestFacts';
import { useRequestWords } from '@/hooks/useRequestWords';
import { useSession } from '@/hooks/useSession';
import type { FodderRequest } from '@/types/api';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { FodderTag } from '../ui/FodderTag';
import { Divider, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { DeliveryDates } from './DeliveryDates';

export function RequestSummary({
  request,
}: {
  request: FodderRequest;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRequestWords();
  const factsOf = useRequestFacts();
  const isOwn = useSession().user?.role === 'cowshed';
  const { status, shed, rejectReason, vendorName } = request;

  return (
    <Card>
      <Row wrap spread>
        <StatusBadge status={status} />
        <FodderTag category={request.fodder.category} />
      </Row>
      {isOwn && status === 'pending' && (
        <Text>{t('requests.detail.pendingHint')}</Text>
      )}
      {rejectReason ? (
        <Notice
          kind="trouble"
          title={t('requests.detail.rejectReason')}
          message={words.reason(rejectReason)}
        />
      ) : null}
      <Text variant="section">{words.total(request)}</Text>
      {factsOf(request).map(
        (fact) => fact.value !== '' && <DetailRow key={fact.label} {...fact} />,
      )}
      {vendorName ? (
        <DetailRow label={t('requests.field.vendor')} value={vendorName} />
      ) : null}
      {status === 'pending' && request.endDate > request.startDate && (
        <DeliveryDates dates={deliveryDates(request)} />
      )}
      {!isOwn && (
        <>
          <Divider />
          <DetailRow label={t('directory.shed')} value={format.name(shed)} />
          <DetailRow
            label={t('directory.villages')}
            value={format.name(request.villages)}
          />
          <DetailRow
            label={t('directory.cattle')}
            value={format.number(shed.cattleCount)}
          />
        </>
      )}
    </Card>
  );
}
