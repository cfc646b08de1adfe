import { getClubStore } from '@/features/clubs/store';

import { startTestClub } from '../support/clubs';
import { createTestUser } from '../support/createTestUser';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import { waitUntil } from '../support/waitUntil';

function listOwnClubs(device: TestDevice) {
  return getClubStore(device.session).getState().clubs;
}

async function isStoredOnDevice({ deviceStorage, session }: TestDevice, text: string) {
  return (
    (await deviceStorage.getItem(`inkgrove/${session.uid}/cache/clubs`))?.includes(text) ?? false
  );
}

async function openMemberDevice() {
  const [owner, member] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser({ isLinked: true }),
  ]);
  const { clubId } = await startTestClub(owner, [member]);
  const device = await openTestDevice(member);
  await waitUntil(() => listOwnClubs(device).length === 1);
  await waitUntil(() => isStoredOnDevice(device, clubId));
  return { owner, member, clubId, device };
}

test('a club opens offline after a restart', async () => {
  const { clubId, device } = await openMemberDevice();
  device.connectivity.setOnline(false);

  await device.restart();

  expect(await waitUntil(() => listOwnClubs(device)[0])).toMatchObject({ id: clubId });
});

test('a club leaves the device of a removed member', async () => {
  const { owner, member, clubId, device } = await openMemberDevice();

  await owner.callFunction('removeClubMember', { clubId, userId: member.uid });

  await waitUntil(async () => !(await isStoredOnDevice(device, clubId)));
  expect(listOwnClubs(device)).toEqual([]);
});
