import { insertMaintenanceRecord, insertMaintenanceTask } from '@/db/maintenanceRepository';
import { buildRecord, buildTask } from '@test/builders/maintenance';
import { buildVehicle } from '@test/builders/records';
import { fill, hold, openTab, press, renderApp, screen } from '@test/renderApp';

const overdueTask = buildTask({ baselineOdometerM: 11_350_000 });

/** The vehicle's odometer is 12,000 km. */
function renderWithTasks({ url = '/vehicle/vehicle-1?tab=service', tasks = [], records = [] }) {
  return renderApp({
    url,
    vehicles: [buildVehicle()],
    async seed(sql) {
      for (const task of tasks) await insertMaintenanceTask(sql, task);
      for (const record of records) await insertMaintenanceRecord(sql, record);
    },
  });
}

describe('reminders', () => {
  test('a suggestion fills in a new reminder', async () => {
    await renderWithTasks({});
    await press('Add reminder');
    await press('Oil change', 'radio');
    await press('Save');
    expect(screen.getByText('Every 6,000 km or 12 months')).toBeOnTheScreen();
    expect(screen.getByText('At 18,000 km or on 11 Jan 2028')).toBeOnTheScreen();
    expect(screen.getByText('OK')).toBeOnTheScreen();
  });

  test('leaving after choosing a suggestion asks first', async () => {
    await renderWithTasks({});
    await press('Add reminder');
    await press('Oil change', 'radio');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('entering months clears the error for a missing interval', async () => {
    await renderWithTasks({});
    await press('Add reminder');
    await press('Save');
    expect(screen.getByText('Enter a distance, a time or both.')).toBeOnTheScreen();
    await fill('Time interval', '6');
    expect(screen.queryByText('Enter a distance, a time or both.')).toBeNull();
  });

  test('editing the interval updates the status and the progress bar', async () => {
    await renderWithTasks({ tasks: [overdueTask] });
    await press('Edit Chain lube');
    await fill('Distance interval', '1300');
    await press('Save');
    expect(screen.getByText('Due in 650 km')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Chain lube' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  test('deleting a reminder names its records', async () => {
    await renderWithTasks({ tasks: [overdueTask], records: [buildRecord()] });
    await press('Edit Chain lube');
    await press('Delete reminder');
    expect(screen.getByText(/^Its 1 service record will be deleted too/)).toBeOnTheScreen();
    await press('Delete');
    expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
  });

  test("the vehicle's card shows only the most urgent task", async () => {
    const tasks = [buildTask({ id: 'oil', name: 'Oil change' }), overdueTask];
    await renderWithTasks({ url: '/vehicles', tasks });
    expect(screen.getByText('Chain lube overdue by 50 km')).toBeOnTheScreen();
    expect(screen.queryByText(/^Oil change/)).toBeNull();
  });
});

describe('records', () => {
  test('Mark done logs a record and restarts the interval', async () => {
    await renderWithTasks({ tasks: [overdueTask] });
    await press(/^Mark done: /);
    await fill('Cost', '12,50');
    await fill('Note', 'Dry wax');
    await press('Save');
    expect(screen.getByText('11 Jan 2027 · 12,000 km · €12.50 Dry wax')).toBeOnTheScreen();
    expect(screen.getByText('Due in 600 km')).toBeOnTheScreen();
  });

  test('Mark done starts at an odometer that changed since it was last open', async () => {
    await renderWithTasks({ tasks: [overdueTask] });
    await press(/^Mark done: /);
    await press('Back');
    await openTab('Stats');
    await press('Update odometer');
    await fill('Dashboard reading', '12500');
    await press('Save');
    await openTab('Service');
    await press(/^Mark done: /);
    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('12500');
  });

  test('a reading above the odometer can update the odometer', async () => {
    await renderWithTasks({ tasks: [overdueTask] });
    await press(/^Mark done: /);
    await fill('Odometer', '12300');
    await press('Save');
    await press('Update odometer to 12,300 km');
    await press('Save');
    expect(screen.getByText('At 12,900 km')).toBeOnTheScreen();
    expect(screen.getByText('Due in 600 km')).toBeOnTheScreen();
  });

  test('Mark done during a ride leaves exactly one interval', async () => {
    const { ride } = await renderWithTasks({ url: '/', tasks: [overdueTask] });
    await press('Start');
    await ride(50, 101);
    await openTab('Vehicles');
    await press(/Chain lube overdue by 55 km$/);
    await openTab('Service');
    await press(/^Mark done: /);
    await press('Save');
    expect(screen.getByText('Due in 600 km')).toBeOnTheScreen();
  });

  test('editing a record moves the due reading', async () => {
    await renderWithTasks({ tasks: [overdueTask], records: [buildRecord()] });
    await press(/^Chain lube, 15 Jun 2026/);
    await fill('Odometer', '11500');
    await press('Save');
    expect(screen.getByText('Due in 100 km')).toBeOnTheScreen();
    expect(screen.getByText('Due soon')).toBeOnTheScreen();
  });

  test('deleting the only record counts from the baseline again', async () => {
    await renderWithTasks({ tasks: [overdueTask], records: [buildRecord()] });
    await press(/^Chain lube, 15 Jun 2026/);
    await press('Delete record');
    await press('Delete');
    expect(await screen.findByText('Overdue by 50 km')).toBeOnTheScreen();
  });
});

describe('Ride summary', () => {
  async function finishFiveKilometreRide(task) {
    const { ride } = await renderWithTasks({ url: '/', tasks: [task] });
    await press('Start');
    await ride(50, 101);
    await hold('Hold to stop');
    await screen.findByRole('button', { name: /^Save/ });
  }

  test('names a task that the unsaved ride has made due soon', async () => {
    await finishFiveKilometreRide(buildTask({ baselineOdometerM: 11_522_000 }));
    expect(await screen.findByText('Chain lube due in 117 km')).toBeOnTheScreen();
  });

  test('names the most urgent task before it is due soon', async () => {
    await finishFiveKilometreRide(buildTask({ baselineOdometerM: 12_000_000 }));
    expect(await screen.findByText('Chain lube due in 595 km')).toBeOnTheScreen();
  });
});
