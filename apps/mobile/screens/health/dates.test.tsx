import { healthApi } from '@dos/core/api/health';
import { toCalendarDate } from '@dos/core/calendar';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { DateField } from '@/components/forms/DateField';
import { queueAdd } from '@/hooks/health/edits';
import { useHealthDues } from '@/hooks/health/use-health-reminders';
import { useHealthQueue } from '@/stores/health/queue';
import { entryOf, serveRecord } from '@/test/health';
import { Providers, renderScreen, server, signIn } from '@/test/phone';
import { HealthEntryScreen } from './HealthEntryScreen';
import { HealthRecordScreen } from './HealthRecordScreen';

beforeEach(() => signIn());

const inDays = (days) => toCalendarDate(addDays(new Date(), days));
const lastYears = (dueInDays, title = 'Rabies') =>
  entryOf(title, { date: inDays(-365), nextDueDate: inDays(dueInDays) });
const booster = entryOf('booster', { title: 'rabies', date: inDays(0), nextDueDate: inDays(365) });
const queued = () => useHealthQueue.getState().edits;
const save = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

it("stops reminding of last year's entry once the booster is recorded, even offline", async () => {
  serveRecord(lastYears(20));
  const { result } = renderHook(useHealthDues, { wrapper: Providers });
  await waitFor(() => expect(result.current).toMatchObject([{ entryId: 'Rabies' }]));

  act(() => queueAdd('rex', booster));
  expect(result.current).toMatchObject([{ entryId: 'booster' }]);
});

it('marks a passed due date as overdue, until the booster is recorded', async () => {
  serveRecord(lastYears(-1), lastYears(0, 'Due today'));
  renderScreen(HealthRecordScreen, { dogId: 'rex' });
  expect(await screen.findByRole('button', { name: /Rabies/ })).toHaveTextContent(/Overdue/);
  expect(screen.getAllByText('Overdue')).toHaveLength(1);

  act(() => queueAdd('rex', booster));
  await screen.findByText('rabies');
  expect(screen.queryByText('Overdue')).toBeNull();
});

it('refuses a date over a year ahead in the form, and takes a booked visit', async () => {
  serveRecord();
  renderScreen(HealthEntryScreen, { dogId: 'rex', type: 'visit' });
  const setDate = (day) => act(() => screen.UNSAFE_getAllByType(DateField)[0].props.onChange(day));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Check-up');
  await waitFor(() => expect(server.requestsTo(healthApi.list)).toHaveLength(1));

  await setDate('2072-03-01');
  save();
  await screen.findByText('That is more than a year ahead. Check the year.');
  expect(queued()).toEqual([]);

  await setDate(inDays(360));
  save();
  await waitFor(() => expect(queued()).toMatchObject([{ entry: { date: inDays(360) } }]));
});

it('still edits an entry that was stored with such a date', async () => {
  serveRecord(entryOf('Rabies', { date: '2072-03-01' }));
  renderScreen(HealthEntryScreen, { dogId: 'rex', type: 'vaccination', entryId: 'Rabies' });
  fireEvent.changeText(await screen.findByLabelText('Vet'), 'Park Vets');
  save();
  await waitFor(() => expect(queued()).toMatchObject([{ fields: ['vet'] }]));
});
