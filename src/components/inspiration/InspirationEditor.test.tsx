import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import { createTestServices } from '../../../test/createTestServices';
import { buildOutfit, createMediaKey } from '../../../test/factories';
import { renderComponent } from '../../../test/renderComponent';
import type { OutfitDetails } from '../../domain/outfitDraft';
import { InspirationEditor } from './InspirationEditor';

const buildImages = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    id: `image-${index}`,
    photoKey: createMediaKey(),
  }));
const buildLinks = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    id: `link-${index}`,
    url: `https://shop.example/${index}`,
    title: `Link ${index}`,
  }));

async function renderInspiration(
  details: Partial<OutfitDetails> = {},
  services = createTestServices(),
) {
  const callbacks = { onChange: jest.fn(), onPermissionDenied: jest.fn() };
  await renderComponent(<InspirationEditor details={buildOutfit(details)} {...callbacks} />, {
    services,
  });
  return callbacks;
}

async function submitLink(url: string) {
  await pressButton('Add a link');
  fireEvent.changeText(screen.getByLabelText('Web address'), url);
  await pressButton('Add link');
}

describe('shopping links', () => {
  it('completes an address without a scheme to https', async () => {
    const { onChange } = await renderInspiration();

    await submitLink('shop.example/x');

    expect(onChange).toHaveBeenCalledWith({
      shoppingLinks: [{ id: expect.any(String), url: 'https://shop.example/x', title: null }],
    });
  });

  it('rejects another scheme inline', async () => {
    const { onChange } = await renderInspiration();

    await submitLink('ftp://shop.example/x');

    expect(
      await screen.findByText('Enter a web address, such as shop.example/coat.'),
    ).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  it('changes the title of a link and keeps its address and position', async () => {
    const [firstLink, secondLink] = buildLinks(2);
    const { onChange } = await renderInspiration({ shoppingLinks: [firstLink, secondLink] });
    await pressButton('Edit Link 0');
    fireEvent.changeText(screen.getByLabelText('Title (optional)'), 'Camel coat');

    await pressButton('Save link');

    expect(onChange).toHaveBeenCalledWith({
      shoppingLinks: [{ ...firstLink, title: 'Camel coat' }, secondLink],
    });
  });

  it('opens a pressed link', async () => {
    const services = createTestServices();
    await renderInspiration({ shoppingLinks: buildLinks(1) }, services);

    fireEvent.press(screen.getByRole('link', { name: 'Link 0' }));

    await waitFor(() =>
      expect(services.links.openUrl).toHaveBeenCalledWith('https://shop.example/0'),
    );
  });

  it('hides the add button at 10 links', async () => {
    await renderInspiration({ shoppingLinks: buildLinks(10) });

    expect(screen.queryByRole('button', { name: 'Add a link' })).toBeNull();
  });
});

describe('images', () => {
  it('adds no more images than the limit of 6', async () => {
    const services = createTestServices();
    services.photoPicker.result = {
      status: 'picked',
      uris: ['file:///a.jpg', 'file:///b.jpg', 'file:///c.jpg'],
    };
    const { onChange } = await renderInspiration({ inspirationImages: buildImages(4) }, services);

    await pressButton('Add images');

    await waitFor(() => expect(onChange.mock.calls[0][0].inspirationImages).toHaveLength(6));
  });

  it('keeps the readable photos when one is unreadable', async () => {
    const services = createTestServices();
    services.photoPicker.result = { status: 'picked', uris: ['file:///a.jpg', 'file:///b.jpg'] };
    services.photoProcessor.unreadableUris.add('file:///a.jpg');
    const { onChange } = await renderInspiration({}, services);

    await pressButton('Add images');

    await waitFor(() => expect(onChange.mock.calls[0][0].inspirationImages).toHaveLength(1));
  });

  it('reports a denied photo permission', async () => {
    const services = createTestServices();
    services.photoPicker.result = { status: 'permissionDenied' };
    const { onPermissionDenied } = await renderInspiration({}, services);

    await pressButton('Add images');

    await waitFor(() => expect(onPermissionDenied).toHaveBeenCalled());
  });

  it('removes an image', async () => {
    const inspirationImages = buildImages(2);
    const { onChange } = await renderInspiration({ inspirationImages });

    await pressButton('Remove inspiration image 1');

    expect(onChange).toHaveBeenCalledWith({ inspirationImages: [inspirationImages[1]] });
  });

  it('opens the viewer at the pressed image', async () => {
    await renderInspiration({ inspirationImages: buildImages(3) });

    await pressButton('View inspiration image 2');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });
});
