export { BackupImportScreen as default } from '@/features/backupImport/BackupImportScreen';
