import { useEffect } from 'react';
import { View } from 'react-native';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@app/App';
import { createRepository } from '@app/storage/createRepository';

import { memoryStore } from './memoryStore';

/** A reader that gives these lists of codes, one for each picture in turn. */
export const fixedTagReader = (...lists) => ({
  read: async () => lists.shift(),
});

/** The whole app under its real navigator, on stand-ins for the device. */
export async function renderApp({
  storage = memoryStore(),
  access = 'granted',
  ...overrides
} = {}) {
  let ids = 0;
  const feed = {};
  const services = {
    repository: createRepository(storage),
    camera: {
      checkAccess: jest.fn(async () => access),
      requestAccess: async () => access === 'granted',
      Feed(props) {
        useEffect(() => void Object.assign(feed, props));
        return null;
      },
    },
    photoLibrary: {
      pick: async () => ({ uri: 'file:///tag.jpg', discard: async () => {} }),
    },
    tagReader: fixedTagReader(),
    DatePicker: ({ children }) => <View>{children}</View>,
    haptic: jest.fn(),
    openSystemSettings: jest.fn(),
    now: () => new Date('2027-06-10T09:30'),
    newId: () => `screen-${++ids}`,
    ...overrides,
  };
  render(<App services={services} />);
  await screen.findAllByRole('heading');

  const user = userEvent.setup();
  return {
    services,
    feed,
    showCamera: (...codes) => act(async () => feed.onCodes(codes)),
    async tap(...names) {
      for (const name of names)
        await user.press(
          await screen.findByRole(/button|checkbox|switch|radio$/, { name }),
        );
    },
    async type(values) {
      for (const [label, text] of Object.entries(values))
        await user.paste(await screen.findByLabelText(label), text);
    },
  };
}
