export { AuditLogScreen as default } from '@/src/features/audit/screens/AuditLogScreen';
