import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { advanceTime, hold, press, screen } from '@test/renderApp';
import { renderNavigation } from '@test/renderNavigation';

const LAP = '0,200 200,200 200,0 0,0';
const REVERSE_RIDE = { url: '/route/route-1?direction=reverse', riddenPath: '1000,998 0,998' };

const getBanner = (name: string | RegExp) => screen.getByRole('heading', { name });
const getRecorderState = ({ services }) => services.rideRecorder.store.getState();

async function openScreen(path: string) {
  act(() => router.push(path));
  await advanceTime();
}

test('a reversed route resumes in reverse', async () => {
  await (await renderNavigation(REVERSE_RIDE)).rideOn(11);
  await press('Back');
  await openScreen('/route');

  await press(/^Canal path, .*riding now$/);

  expect(getBanner('900 m, Turn left')).toBeOnTheScreen();
});

test('the menu turns a reversed route forwards again', async () => {
  await (await renderNavigation(REVERSE_RIDE)).rideOn(11);
  await press('Back');
  await openScreen('/route');

  await press('Options for Canal path');
  await press('Ride forwards');

  expect(getBanner('100 m, Finish')).toBeOnTheScreen();
});

test('a route of two laps resumes on the second lap', async () => {
  const { rideOn } = await renderNavigation({ routePath: `0,0 ${LAP} ${LAP}` });
  await rideOn(86);
  await press('Back');
  await rideOn(5);

  await openScreen('/route/route-1');

  expect(screen.getByText('700 m to go')).toBeOnTheScreen();
});

test('the next ride on a reversed route runs forwards', async () => {
  const app = await renderNavigation(REVERSE_RIDE);
  await press('Back');
  await act(() => app.services.rideRecorder.stop());
  await act(() => app.services.rideRecorder.discard());

  await openScreen('/route/route-1');
  await app.rideOn(11);

  expect(screen.getByText('100 m to go')).toBeOnTheScreen();
});

test('a prompt is spoken once when a second Navigation covers the first', async () => {
  const { rideOn, deviceState } = await renderNavigation({ riddenPath: '0,790 0,998' });
  await openScreen('/route');
  await openScreen('/route/route-1');

  await rideOn(3);

  expect(deviceState.spokenTexts).toEqual(['In 200 metres, turn right']);
});

test('uncovering Navigation after its ride has ended starts no ride', async () => {
  const app = await renderNavigation();
  await openScreen('/route/route-1?direction=reverse');
  await hold('Hold to end');
  await act(() => app.services.rideRecorder.discard());

  act(() => router.dismissTo('/route/route-1'));
  await advanceTime();

  expect(getRecorderState(app).currentRide).toBeNull();
});
