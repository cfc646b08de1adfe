export { RoomChatScreen as default } from '@/features/chat/screens/RoomChatScreen';
