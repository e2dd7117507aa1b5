import type { ReactElement } from 'react';
import { ReportForm } from '@/components/feedback/ReportForm';

export default function Enquiry(): ReactElement {
  return <ReportForm kind="enquiry" />;
}
