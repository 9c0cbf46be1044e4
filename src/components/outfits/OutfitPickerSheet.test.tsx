import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import { buildOutfit } from '../../../test/factories';
import { renderComponent } from '../../../test/renderComponent';
import { useOutfits } from '../../hooks/useOutfits';
import { useSheet } from '../../hooks/useSheet';
import { OutfitPickerSheet } from './OutfitPickerSheet';

const outfits = ['Office', 'Beach', 'Opera'].map((name) => buildOutfit({ name }));

function OpenPicker(props: { maxCount: number; onPick: (ids: string[]) => void }) {
  return (
    <OutfitPickerSheet
      {...props}
      controller={useSheet({ isInitiallyOpen: true })}
      title="Outfits"
      outfits={useOutfits()}
    />
  );
}

async function renderPicker(maxCount: number) {
  const onPick = jest.fn();
  await renderComponent(<OpenPicker maxCount={maxCount} onPick={onPick} />, { data: { outfits } });
  return onPick;
}

it('picks on the first press when maxCount is 1', async () => {
  const onPick = await renderPicker(1);

  await pressButton(/^Beach/);

  await waitFor(() => expect(onPick).toHaveBeenCalledWith([outfits[1].id]));
});

it('picks at most maxCount outfits on confirmation', async () => {
  const onPick = await renderPicker(2);

  for (const name of [/^Office/, /^Beach/, /^Opera/])
    fireEvent.press(await screen.findByRole('checkbox', { name }));
  await pressButton('Add 2 outfits');

  await waitFor(() => expect(onPick).toHaveBeenCalledWith([outfits[0].id, outfits[1].id]));
});
