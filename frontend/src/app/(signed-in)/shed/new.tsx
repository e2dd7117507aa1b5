export { NewRequestForm as default } from '@/components/requests/NewRequestForm';
