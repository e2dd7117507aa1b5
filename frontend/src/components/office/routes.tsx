import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { type DirectoryKind, directoryKindOf } from '#rules/directory';
import { useSession } from '@/hooks/useSession';
import { DeskReportPage } from './desk/DeskReportPage';
import { DirectoryPage } from './directory/DirectoryPage';
import { ImportPage } from './directory/ImportPage';

export { DeskPage } from './desk/DeskPage';
export { OfficeShell } from './OfficeShell';
export { ProgrammePage } from './programme/ProgrammePage';
export { RowsPage } from './programme/RowsPage';

function useKindParam(): DirectoryKind | undefined {
  return directoryKindOf(useLocalSearchParams<{ kind: string }>().kind);
}

export function DirectoryRoute(): ReactElement {
  const kind = useKindParam();
  return kind ? (
    <DirectoryPage key={kind} kind={kind} />
  ) : (
    <Redirect href="/office" />
  );
}

export function ImportRoute(): ReactElement {
  const kind = useKindParam();
  const { user } = useSession();
  return kind && !user?.readOnly ? (
    <ImportPage key={kind} kind={kind} />
  ) : (
    <Redirect href="/office" />
  );
}

export function DeskReportRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DeskReportPage key={id} id={id} />;
}
