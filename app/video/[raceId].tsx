export { VideoExportScreen as default } from '@/features/videoExport/VideoExportScreen';
