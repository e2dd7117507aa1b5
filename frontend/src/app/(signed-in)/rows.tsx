export { RowsScreen as default } from '@/components/dashboards/rows/RowsScreen';
