import { imperialFormatter, metricFormatter } from '@test/builders/formatterFixtures';
import { getErrorMessages } from '@test/getErrorMessages';
import { defineOdometerForm } from './odometerForm';

const ODOMETER_M = 12_478_400;
const RECORDED_DISTANCE_M = 4_478_400;

describe.each([
  { formatter: metricFormatter, minimum: 4478, minimumText: '4,478 km' },
  { formatter: imperialFormatter, minimum: 2783, minimumText: '2,783 mi' },
])('with $minimumText recorded', ({ formatter, minimum, minimumText }) => {
  const { schema } = defineOdometerForm(formatter, ODOMETER_M, RECORDED_DISTANCE_M);

  test('a lower reading is rejected, naming the recorded distance', () => {
    expect(getErrorMessages(schema, { readingM: String(minimum - 1) })).toEqual([
      `Must be at least ${minimumText}, the distance of your recorded rides.`,
    ]);
  });

  test('the named distance is accepted', () => {
    expect(getErrorMessages(schema, { readingM: String(minimum) })).toEqual([]);
  });
});
