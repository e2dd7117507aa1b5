import type { ReactElement } from 'react';
import { ReportForm } from '@/components/feedback/ReportForm';

export default function Bug(): ReactElement {
  return <ReportForm kind="bug" />;
}
