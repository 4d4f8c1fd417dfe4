import { fieldRefusal } from '@dos/core/api/errors';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Controller } from 'react-hook-form';
import { AccessibilityInfo, ScrollView, TextInput, View } from 'react-native';
import { z } from 'zod';
import { FormTextField } from '@/components/forms/FormTextField';
import { PickerField } from '@/components/forms/PickerField';
import { Page } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { renderScreen } from '@/test/phone';
import { useSchemaForm } from './use-schema-form';

// Not in the order of the screen, which is the one that counts.
const schema = z.object({ notes: z.string().min(1), place: z.string().min(1) });
const TOPS = { Place: 300, Notes: 900 };

function Form({ route }) {
  const { control, handleSubmit, showFailure } = useSchemaForm(schema, route.params);
  return (
    <Page>
      <Controller
        control={control}
        name="place"
        render={({ field, fieldState }) => (
          <PickerField
            label="Place"
            value={field.value}
            error={fieldState.error?.message}
            onPress={() => field.onChange('Park')}
          />
        )}
      />
      <FormTextField control={control} name="notes" label="Notes" />
      <Button
        label="Save"
        onPress={handleSubmit(() => showFailure(fieldRefusal('notes', 'Refused.')))}
      />
    </Page>
  );
}

function labelOf(view) {
  const field = screen.UNSAFE_getAllByType(View).find(({ instance }) => instance === view);
  return Object.keys(TOPS).find((label) => within(field).queryByText(label));
}

const { scrollTo } = ScrollView.prototype;
const { focus } = TextInput.prototype;
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const scrolls = () => scrollTo.mock.calls.map(([{ y }]) => y);

beforeEach(() => {
  View.prototype.measureLayout.mockImplementation(function (_content, answer) {
    answer(0, TOPS[labelOf(this)]);
  });
});

it('goes to the topmost error at every refused submit, and focuses a picker or a text field', async () => {
  renderScreen(Form, { notes: '', place: '' });
  await press('Save');
  await waitFor(() => expect(scrolls()).toEqual([284]));
  await press('Save');
  await waitFor(() => expect(scrolls()).toEqual([284, 284]));
  const [view, event] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([labelOf(view), event]).toEqual(['Place', 'focus']);
  expect(focus).not.toHaveBeenCalled();

  await press(/^Place/);
  await press('Save');
  await waitFor(() => expect(scrolls()).toEqual([284, 284, 884]));
  expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Notes']);
});

it('goes to a field that the server refuses, and stays put when typing makes an error', async () => {
  renderScreen(Form, { notes: 'Fine', place: 'Park' });
  await press('Save');
  await waitFor(() => expect(scrolls()).toEqual([884]));

  await act(async () => fireEvent.changeText(screen.getByLabelText('Notes'), 'Finer'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Notes'), ''));
  await act(() => new Promise(requestAnimationFrame));
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(scrolls()).toEqual([884]);
});
