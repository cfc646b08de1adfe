export { AboutScreen as default } from '@/features/info/screens/AboutScreen';
