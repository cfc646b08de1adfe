export { ImportScreen as default } from '@/features/library-import/screens/ImportScreen';
