import * as Speech from 'expo-speech';

import { speech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

it('stops the current utterance before it speaks', async () => {
  jest.mocked(Speech.stop).mockResolvedValue();

  const speaking = speech.speak('Turn left.');
  expect(Speech.stop).toHaveBeenCalled();
  expect(Speech.speak).not.toHaveBeenCalled();
  await speaking;

  expect(Speech.speak).toHaveBeenCalledWith(
    'Turn left.',
    expect.objectContaining({ language: 'en-US' }),
  );
});
