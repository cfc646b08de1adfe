import { eventInputSchema } from '@inkgrove/domain';

import { buildEvent } from '../../../tests/support/factories';
import { createEditValues, createNextValues } from './eventFormValues';

describe('for a venue whose time zone the device lacks', () => {
  const details = { onlineUrl: null, directions: null };
  const event = buildEvent({
    timeZone: 'Europe/Unknown',
    startsAt: new Date(2027, 0, 16, 15).getTime(),
  });

  test("the edit values are valid and keep the venue's time zone", () => {
    const input = eventInputSchema.parse(createEditValues(event, details));

    expect(input.place?.timeZone).toBe('Europe/Unknown');
  });

  test("the next values are valid and a week later on the device's clock", () => {
    const input = eventInputSchema.parse(createNextValues(event, details, event.endsAt));

    expect(input.startsAt).toBe(new Date(2027, 0, 23, 15).getTime());
  });
});
