export { HelpScreen as default } from '@/features/info/screens/HelpScreen';
