export { ExportScreen as default } from '@/components/csv/ExportScreen';
