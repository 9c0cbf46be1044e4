import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { DateField } from './DateField';

it("opens the picker on the clock's date when it has no value", async () => {
  await renderComponent(<DateField label="Start" value={null} onChange={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Start, Add a date' }));

  expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-03-10');
});

it('reports the selected date', async () => {
  const onChange = jest.fn();
  await renderComponent(<DateField label="Start" value="2027-03-01" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Start, 1 Mar 2027' }));
  fireEvent.changeText(screen.getByLabelText('Date'), '2027-03-12');

  expect(onChange).toHaveBeenCalledWith('2027-03-12');
});

it('reports null when it is cleared', async () => {
  const onChange = jest.fn();
  await renderComponent(<DateField label="Start" value="2027-03-01" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear Start' }));

  expect(onChange).toHaveBeenCalledWith(null);
});
