import { officeRoute } from '@/components/office/officeRoute';

export default officeRoute('RowsPage');
