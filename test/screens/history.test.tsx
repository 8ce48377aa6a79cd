import { buildRide, buildVehicle } from '../builders/records';
import { fill, openTab, press, renderApp, screen } from '../renderApp';

const vehicles = [
  buildVehicle(),
  buildVehicle({ id: 'vehicle-2', name: 'Golf', startOdometerM: 0 }),
];
const rides = [
  buildRide({ id: 'lake', title: 'Lake loop', note: 'Gravel after the bridge' }),
  buildRide({
    id: 'coast',
    title: 'Coast road',
    vehicleId: 'vehicle-2',
    startedAt: '2027-01-10T09:00:00.000+01:00',
  }),
];

const renderHistory = () => renderApp({ url: '/history', vehicles, rides });
const getShownTitles = () =>
  screen.queryAllByText(/^(Lake loop|Coast road)$/).map((text) => text.props.children);

async function editLakeLoop() {
  await renderHistory();
  await press(/^Lake loop/);
  await press('Ride options');
  await press('Edit ride');
}

describe('History', () => {
  test('without rides shows its empty state', async () => {
    await renderApp({ url: '/history', vehicles });
    expect(screen.getByText('No rides yet')).toBeOnTheScreen();
  });

  test('lists the newest ride first', async () => {
    await renderHistory();
    expect(getShownTitles()).toEqual(['Coast road', 'Lake loop']);
  });

  test('totals each month', async () => {
    await renderHistory();
    expect(screen.getByRole('heading', { name: /January 2027/ })).toHaveTextContent(
      /2 rides · 20\.0 km/,
    );
  });

  test('filters by vehicle', async () => {
    await renderHistory();
    await press('Golf', 'radio');
    expect(getShownTitles()).toEqual(['Coast road']);
  });

  test('searches notes', async () => {
    await renderHistory();
    await press('Search');
    await fill('Search titles and notes', 'gravel');
    expect(getShownTitles()).toEqual(['Lake loop']);
  });

  test('says when a search matches nothing', async () => {
    await renderHistory();
    await press('Search');
    await fill('Search titles and notes', 'moon');
    expect(screen.getByText('No matching rides')).toBeOnTheScreen();
  });
});

describe('Ride detail', () => {
  test('shows an edited title', async () => {
    await editLakeLoop();
    await fill('Title', 'North shore');
    await press('Save');
    expect(screen.getByRole('heading', { name: 'North shore' })).toBeOnTheScreen();
  });

  test('moves the distance between odometers when the vehicle changes', async () => {
    await editLakeLoop();
    await press('Golf', 'radio');
    await press('Save');
    await press('Back');
    await openTab('Vehicles');
    expect(screen.getByRole('button', { name: /^Ténéré 700.*12,000 km/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Golf.* 20 km/ })).toBeOnTheScreen();
  });

  test('asks before edits are lost', async () => {
    await editLakeLoop();
    await fill('Note', 'Rain');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('deletes the ride after a confirmation', async () => {
    await renderHistory();
    await press(/^Lake loop/);
    await press('Ride options');
    await press('Delete ride');
    await press('Delete');
    expect(getShownTitles()).toEqual(['Coast road']);
  });

  test('says when the ride does not exist', async () => {
    await renderApp({ url: '/ride/deleted', vehicles });
    expect(screen.getByText('Ride not found')).toBeOnTheScreen();
  });
});
