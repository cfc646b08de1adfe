export { PrivacyScreen as default } from '@/features/info/screens/PrivacyScreen';
