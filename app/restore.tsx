export { RestoreCenterScreen as default } from '@/features/restoreCenter/RestoreCenterScreen';
