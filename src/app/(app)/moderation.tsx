export { ModeratorQueueScreen as default } from '@/features/moderation/screens/ModeratorQueueScreen';
