export { DeleteDataScreen as default } from '@/features/deletion/screens/DeleteDataScreen';
