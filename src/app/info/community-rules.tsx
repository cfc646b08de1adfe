export { CommunityRulesScreen as default } from '@/features/info/screens/CommunityRulesScreen';
