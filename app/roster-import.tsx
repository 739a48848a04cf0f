export { RosterImportScreen as default } from '@/features/rosterImport/RosterImportScreen';
