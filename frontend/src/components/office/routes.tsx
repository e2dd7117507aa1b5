export { OfficeShell } from './OfficeShell';
