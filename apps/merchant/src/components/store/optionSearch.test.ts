import { searchOptions } from './optionSearch';
import { timeZones } from './RegionFields';

const found = (query) => searchOptions(timeZones(), query, 'UTC').map(({ value }) => value);

test('a zone is found by what people call its country', () => {
  expect(found('india').slice(0, 2)).toContain('Asia/Kolkata');
  expect(found('UK').slice(0, 2)).toContain('Europe/London');
  expect(found('U.S.A.').slice(0, 20)).toEqual(
    expect.arrayContaining(['America/New_York', 'America/Chicago', 'America/Los_Angeles']),
  );
  expect(found('usa york')).toEqual(['America/New_York']);
  expect(found('')[0]).toBe('UTC');
});
