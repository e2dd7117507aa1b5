export { MyReports as default } from '@/components/feedback/MyReports';
