import { buildRoomMember } from './createTestRoom';
import { createRulesUser, seedDocument } from './rules';

export type RulesUser = Awaited<ReturnType<typeof createRulesUser>>;

export async function createRulesMember(
  roomId: string,
  options?: Parameters<typeof createRulesUser>[0],
) {
  const user = await createRulesUser(options);
  const member = buildRoomMember(roomId, user.uid);
  await seedDocument(`roomMembers/${member.id}`, member);
  return user;
}
