import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProblem } from '#rules/errors';
import { formatPhone } from '#rules/phones';
import { useVendors } from '@/hooks/useJurisdiction';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { Select } from '../ui/Select';

interface VendorFieldProps {
  value: string | undefined;
  onChange: (vendorId: string) => void;
  problem?: FieldProblem;
  exceptId?: string | null;
}

export function VendorField({
  exceptId,
  ...field
}: VendorFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useVendors()} hideOfflineTag>
      {(vendors) => {
        const options = vendors
          .filter(({ id }) => id !== exceptId)
          .map(({ id, name, phone }) => ({
            value: id,
            label: `${name} · ${formatPhone(phone)}`,
          }));
        return options.length > 0 ? (
          <Select
            {...field}
            label={t('requests.field.vendor')}
            options={options}
          />
        ) : (
          <Notice kind="warning" message={t('requests.decide.noVendors')} />
        );
      }}
    </QueryView>
  );
}
