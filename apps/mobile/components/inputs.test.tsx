import { fireEvent, render, screen } from '@testing-library/react-native';
import '@/lib/text';
import { CodeInput } from './code-input';
import { DateTimeInput } from './fields/date-time-field';
import { ThemeProvider } from './theme/provider';

test.each([
  ['123 456', '123456'],
  ['Slot 12: your code is 004271, valid from 14:00', '004271'],
  ['12345', undefined],
])('pasting "%s" into the code boxes submits %s', (pasted, code) => {
  const onComplete = jest.fn();
  render(<CodeInput label="Code" value="" onChange={() => {}} onComplete={onComplete} />);
  fireEvent.changeText(screen.getByLabelText('Code'), pasted);
  expect(onComplete.mock.calls).toEqual(code ? [[code]] : []);
});

test('the phone’s pickers keep a wall-clock time that a clock change skips', async () => {
  const onChange = jest.fn();
  render(<DateTimeInput label="From" value="2027-03-28T01:30" onChange={onChange} />, {
    wrapper: ThemeProvider,
  });
  fireEvent.press(screen.getByLabelText('From, Time: 01:30'));
  fireEvent.press(await screen.findByText('Done'));
  fireEvent.press(screen.getByLabelText(/^From: .*28/));
  fireEvent.press(await screen.findByText('Save'));
  expect(onChange.mock.calls).toEqual([['2027-03-28T01:30'], ['2027-03-28T01:30']]);
});
