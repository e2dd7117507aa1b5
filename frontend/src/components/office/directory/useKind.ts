import { useTranslation } from 'react-i18next';
import type { DirectoryKind } from '#rules/directory';
import type { AdminRecords } from '@/hooks/office/useAdminRecords';
import { useFormat } from '@/hooks/useFormat';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { describeKinds, type Description } from './kinds';

/** The kind's description, in the user's language. */
export function useKind<Kind extends DirectoryKind>(
  kind: Kind,
): Description<AdminRecords[Kind]> {
  const { t } = useOfficeTranslation();
  const { t: app } = useTranslation();
  const format = useFormat();
  return describeKinds({ t, app, format })[kind];
}
