export { JournalScreen as default } from '@/features/journal/screens/JournalScreen';
