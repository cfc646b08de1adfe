export { LinkAccountScreen as default } from '@/features/auth/screens/LinkAccountScreen';
