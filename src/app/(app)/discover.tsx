export { DiscoverScreen as default } from '@/features/discover/screens/DiscoverScreen';
