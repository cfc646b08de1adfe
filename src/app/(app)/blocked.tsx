export { BlockedReadersScreen as default } from '@/features/blocking/screens/BlockedReadersScreen';
