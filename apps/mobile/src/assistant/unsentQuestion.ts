import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { registerSessionPart } from '@/session/parts';

/** Outlives the screen. The id stays while the text does, so sending it again after a lost reply stores it once. */
export const useUnsentQuestion = create(() => ({ id: '', text: '' }));

export const typeQuestion = (text: string) => useUnsentQuestion.setState({ id: randomUUID(), text });

/** Leaves alone whatever was typed while the question was on its way. */
export function clearQuestion(sentId: string): void {
  if (useUnsentQuestion.getState().id === sentId) typeQuestion('');
}

registerSessionPart('assistant', { onEnd: () => typeQuestion('') });
