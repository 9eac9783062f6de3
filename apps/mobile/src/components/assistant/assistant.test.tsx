import { exchange, unsourced } from '@cms/contract/assistant';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { aManifest, aSection } from '@test/fixtures';
import { renderInApp, signIn } from '@test/render';
import { refusal, stubServer } from '@test/server';
import { AssistantScreen } from '@/components/assistant/AssistantScreen';

const sections = [aSection({ key: 'support', type: 'support' })];
const chat = (messages = []) => ({ id: 'chat', userId: 'user', messages });

async function ask(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Your question'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

test('an answer is read aloud, and the keyboard makes room for it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const answer = { ...unsourced('Tap Crop.'), sources: ['Cropping'] };
  let messages = [];
  stubServer({
    'GET /assistant/messages': () => chat(messages),
    'POST /assistant/messages': () => {
      messages = exchange('1', 'Crop?', answer);
      return answer;
    },
  });
  await signIn(aManifest({ sections }));
  renderInApp(<AssistantScreen />);
  await ask('Crop?');

  await screen.findByRole('button', { name: 'Cropping, Source in your manual' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Tap Crop.');
  expect(dismiss).toHaveBeenCalled();
});

test('consent that was withdrawn on another device locks the open chat at the next question', async () => {
  stubServer({
    'GET /assistant/messages': () => chat(),
    'POST /assistant/messages': () => refusal(403, 'consent_required'),
    'GET /manifest': () => aManifest({ sections, user: { aiConsent: 'refused' } }),
  });
  await signIn(aManifest({ sections }));
  renderInApp(<AssistantScreen />);
  await ask('Crop?');
  await screen.findByText('The Assistant is locked');
});
