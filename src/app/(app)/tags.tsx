export { TagsScreen as default } from '@/features/reading-list/screens/TagsScreen';
