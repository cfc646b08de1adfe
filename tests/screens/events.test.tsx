import { DAY_MS, type Event, eventSchema } from '@inkgrove/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FakeLocationService } from '../../dev/fakes/FakeLocationService';
import { FakeMap } from '../../dev/fakes/FakeMap';
import { getCollection, readDocuments } from '../../functions/src/lib/documents';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import {
  buildVenueFields,
  createIsolatedPosition,
  createUniqueId,
  TEST_ONLINE_URL,
} from '../support/factories';
import { pickDate } from '../support/pickDate';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createStoredUser } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

async function renderEventDetail(overrides: Partial<Event>) {
  const [user, event] = await Promise.all([createTestUser(), createTestEvent(overrides)]);
  return { event, app: await renderApp({ user, initialUrl: `/meetup/${event.id}` }) };
}

async function renderEventForm(suspendedUntil: number | null = null) {
  const host = await createTestUser({ isLinked: true, suspendedUntil });
  const app = await renderApp({ user: host, initialUrl: '/meetup/new' });
  await screen.findByLabelText('Title');
  return { host, app };
}

function listHostedEvents(hostId: string) {
  return readDocuments(getCollection('events').where('hostId', '==', hostId), eventSchema);
}

test('the online link appears on joining and disappears on leaving', async () => {
  await renderEventDetail({ mode: 'online' });
  expect(await screen.findByText('The link is shown to readers who join')).toBeOnTheScreen();

  await pressByLabel('Join');
  expect(await screen.findByText(TEST_ONLINE_URL)).toBeOnTheScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'Leave', disabled: false }));
  await pressByLabel('Leave meetup');
  expect(await screen.findByText('The link is shown to readers who join')).toBeOnTheScreen();
});

test('a cancelled online event hides its link from an attendee', async () => {
  const user = await createTestUser();
  const event = await createTestEvent({ mode: 'online', status: 'cancelled', attendees: [user] });

  await renderApp({ user, initialUrl: `/meetup/${event.id}` });

  expect(await screen.findByText('The link is no longer available')).toBeOnTheScreen();
});

test.each([
  ['scheduled', 1],
  ['cancelled', 0],
  ['ended', 0],
] as const)('an event with status %s has %i Directions buttons', async (status, expectedCount) => {
  await renderEventDetail({ status });

  await screen.findByText('Beyazıt Devlet Kütüphanesi');

  expect(screen.queryAllByRole('button', { name: 'Directions' })).toHaveLength(expectedCount);
});

test('Add to calendar shares an .ics file with the start in UTC', async () => {
  const { app } = await renderEventDetail({ startsAt: Date.parse('2098-04-28T16:30Z') });

  await pressByLabel('Add to calendar');
  await pressByLabel('Share calendar file');

  await waitUntilPasses(() =>
    expect(app.files.sharedFiles[0]?.text).toContain('DTSTART:20980428T163000Z'),
  );
});

test("Share meetup shares the venue's time and the web link", async () => {
  const { app, event } = await renderEventDetail({ startsAt: Date.parse('2098-04-28T16:30Z') });

  await pressByLabel('Share meetup');

  expect(app.files.sharedTexts[0]).toContain('28 April, 19:30 Istanbul time');
  expect(app.files.sharedTexts[0]).toContain(`${app.config.webUrl}/meetup/${event.id}`);
});

test('blocking the host turns the detail into "not found"', async () => {
  await renderEventDetail({ hostId: (await createStoredUser()).id });

  await pressByLabel('More options');
  await pressByLabel('Block elif.reads');
  await pressByLabel('Block');

  expect(await screen.findByText('Meetup not found')).toBeOnTheScreen();
});

test('Nearby lists and pins only the events within 25 km', async () => {
  const { lat, lng } = createIsolatedPosition(-55);
  const [insideTitle, outsideTitle] = [createUniqueId('Inside '), createUniqueId('Outside ')];
  await createTestEvent({ title: insideTitle, ...buildVenueFields({ lat: -55.22, lng }) });
  await createTestEvent({ title: outsideTitle, ...buildVenueFields({ lat: -55.23, lng }) });
  const user = await createTestUser({ locationEnabled: true, approxLat: lat, approxLng: lng });
  const location = Object.assign(new FakeLocationService(), {
    position: { lat, lng },
    isPermissionGranted: true,
  });
  await renderApp({ user, initialUrl: '/meetups', services: { location } });

  await pressByLabel('Nearby');
  await screen.findByRole('radio', { name: 'Nearby', checked: true });
  expect(await screen.findByText(insideTitle)).toBeOnTheScreen();
  expect(screen.queryByText(outsideTitle)).toBeNull();

  await pressByLabel('Show map');
  // A substring match: an event of the other preset's run can share the position, and so the pin.
  expect(await screen.findByLabelText(`Pin: ${insideTitle}`, { exact: false })).toBeOnTheScreen();
  expect(screen.queryByLabelText(`Pin: ${outsideTitle}`, { exact: false })).toBeNull();
});

test("a screen reader announces the map's next meetup", async () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const host = await createTestUser({ isLinked: true });
  await Promise.all([createTestEvent({ host }), createTestEvent({ host })]);
  await renderApp({ user: host, initialUrl: '/meetups' });
  await pressByLabel('Mine');
  await pressByLabel('Show map');
  await screen.findByText('1 of 2');

  await pressByLabel('Next meetup');

  await waitUntilPasses(() => expect(announceSpy).toHaveBeenCalledWith('2 of 2'));
});

test('the map centres on the meetup that the pager selects', async () => {
  const host = await createTestUser({ isLinked: true });
  await createTestEvent({ host, startsAt: Date.now() + DAY_MS });
  await createTestEvent({
    host,
    startsAt: Date.now() + 2 * DAY_MS,
    ...buildVenueFields({ lat: 48.86, lng: 2.35 }),
  });
  await renderApp({ user: host, initialUrl: '/meetups' });
  await pressByLabel('Mine');
  await pressByLabel('Show map');
  await screen.findByText('1 of 2');

  await pressByLabel('Next meetup');

  await screen.findByText('2 of 2');
  expect(screen.UNSAFE_getByType(FakeMap).props.camera.center).toEqual({
    lat: expect.closeTo(48.86, 1),
    lng: expect.closeTo(2.35),
  });
});

test('the form shows each error beside its field', async () => {
  await renderEventForm();
  fireEvent.press(screen.getByText('Online'));
  fireEvent.changeText(await screen.findByLabelText('Online link'), 'http://meet.example.com');
  fireEvent.changeText(screen.getByLabelText('Capacity'), '2.5');
  await pressByLabel(/^Starts/);
  pickDate(new Date(Date.now() - DAY_MS));

  await pressByLabel('Create meetup');

  expect(await screen.findByText('Use at least 5 characters')).toBeOnTheScreen();
  expect(screen.getByText('Enter a link that starts with https://')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 2 to 200')).toBeOnTheScreen();
  expect(screen.getByText('The start time must be in the future.')).toBeOnTheScreen();
});

test('a double tap on Create meetup creates one event', async () => {
  const { host } = await renderEventForm();
  fireEvent.changeText(screen.getByLabelText('Title'), 'Dune, first half only');
  fireEvent.press(screen.getByText('Online'));
  fireEvent.changeText(await screen.findByLabelText('Online link'), TEST_ONLINE_URL);

  const submitButton = screen.getByRole('button', { name: 'Create meetup' });
  fireEvent.press(submitButton);
  fireEvent.press(submitButton);

  expect(await screen.findByLabelText(`Hosted by ${host.handle}`)).toBeOnTheScreen();
  expect(await listHostedEvents(host.uid)).toMatchObject([{ mode: 'online', capacity: 12 }]);
});

test('switching to Online keeps the start, whatever the time zone of the venue', async () => {
  const host = await createTestUser({ isLinked: true });
  const event = await createTestEvent({ host, timeZone: 'Australia/Lord_Howe' });
  await renderApp({ user: host, initialUrl: `/meetup/${event.id}/edit` });
  fireEvent.press(await screen.findByText('Online'));
  fireEvent.changeText(await screen.findByLabelText('Online link'), TEST_ONLINE_URL);

  await pressByLabel('Save changes');

  await screen.findByText('Changes saved');
  expect(await listHostedEvents(host.uid)).toMatchObject([
    { mode: 'online', startsAt: event.startsAt },
  ]);
});

test('a suspended host sees the end date and cannot submit', async () => {
  await renderEventForm(new Date(2098, 3, 28, 12).getTime());

  expect(screen.getByText(/until 28 April 2098/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Create meetup')).toBeDisabled();
});

test('Schedule next prefills the form a week later at the same local time', async () => {
  const host = await createTestUser({ isLinked: true });
  const event = await createTestEvent({ host, startsAt: Date.parse('2098-04-28T16:30Z') });
  await renderApp({ user: host, initialUrl: `/meetup/${event.id}` });

  await pressByLabel('More options');
  await pressByLabel('Schedule next');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Monsters and makers');
  expect(screen.getByRole('button', { name: 'Starts, Mon 5 May 2098, 19:30' })).toBeOnTheScreen();
});

test('Schedule next offers the same weekday of the next month', async () => {
  const host = await createTestUser({ isLinked: true });
  const event = await createTestEvent({ host, startsAt: Date.parse('2098-04-28T16:30Z') });
  await renderApp({ user: host, initialUrl: `/meetup/new?previousEventId=${event.id}` });

  await pressByLabel('Mon 26 May');

  expect(await screen.findByLabelText('Starts, Mon 26 May 2098, 19:30')).toBeOnTheScreen();
});

test("Profile's meetup count opens the user's own meetups", async () => {
  await renderApp({ user: await createTestUser(), initialUrl: '/profile' });

  fireEvent.press(await screen.findByRole('button', { name: /0 Meetups/ }));

  expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
});

test('the host checks in an attendee', async () => {
  const [host, attendee] = await Promise.all([
    createTestUser({ isLinked: true }),
    createStoredUser(),
  ]);
  const event = await createTestEvent({ host, attendees: [attendee], startsAt: Date.now() });
  await renderApp({ user: host, initialUrl: `/meetup/${event.id}/attendees` });

  await pressByLabel(`Check in ${attendee.handle}`);

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

test('the handle of a linked attendee opens their profile', async () => {
  const [host, attendee] = await Promise.all([
    createTestUser({ isLinked: true }),
    createTestUser({ isLinked: true }),
  ]);
  const event = await createTestEvent({ host, attendees: [attendee] });
  const app = await renderApp({ user: host, initialUrl: `/meetup/${event.id}/attendees` });

  await pressByLabel(attendee.handle);

  await screen.findByLabelText(`Follow ${attendee.handle}`);
  expect(app.getPathname()).toBe(`/reader/${attendee.uid}`);
});
