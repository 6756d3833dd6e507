import { createContext, use, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useIsSettled } from '@/ui/interaction/useIsSettled';

import { ActionButton, type ActionVariant } from './ActionButton';
import { Dialog } from './Dialog';
import { Typography } from './Typography';

interface PromptContent<Answer> {
  title: string;
  message?: string;
  choices?: { answer: Answer; label: string; variant?: ActionVariant }[];
  /** Defaults to Cancel, or to OK where there are no choices. */
  dismissLabel?: string;
}

interface OpenPrompt extends PromptContent<unknown> {
  resolve(answer: unknown): void;
}

type PromptStore = StoreApi<OpenPrompt | null>;

export function createPromptStore(): PromptStore {
  return createStore<OpenPrompt | null>(() => null);
}

export const PromptContext = createContext(createPromptStore());

export interface Prompts {
  /** Resolves to the chosen answer, or to null if the prompt is dismissed. */
  ask<const Answer>(content: PromptContent<Answer>): Promise<Answer | null>;
  confirm(
    content: Omit<PromptContent<never>, 'choices'> & { label: string; variant?: ActionVariant },
  ): Promise<boolean>;
}

export function usePrompts(): Prompts {
  const store = use(PromptContext);
  return useMemo(() => {
    const ask: Prompts['ask'] = (content) =>
      new Promise((resolve) => {
        // A KeyboardAvoidingView does not see a keyboard that opened before it was mounted.
        Keyboard.dismiss();
        store.getState()?.resolve(null);
        store.setState({ ...content, resolve } as OpenPrompt, true);
      });
    return {
      ask,
      confirm: async ({ label, variant, ...content }) =>
        (await ask({ ...content, choices: [{ answer: true, label, variant }] })) === true,
    };
  }, [store]);
}

/** Ignores the second half of the double tap that opened the prompt. */
function ChoiceButton(props: {
  label: string;
  variant?: ActionVariant;
  onPress(): void;
}): ReactElement {
  return <ActionButton {...props} isBusy={!useIsSettled()} />;
}

/** The focused page mounts this, because iOS cannot present a dialog from under a modal route. */
export function PromptHost(): ReactElement | null {
  const { t } = useTranslation();
  const store = use(PromptContext);
  const prompt = useStore(store);
  if (!prompt) return null;

  const { title, message, choices = [], dismissLabel, resolve } = prompt;
  const answerWith = (answer: unknown): void => {
    store.setState(null, true);
    resolve(answer);
  };
  return (
    <Dialog title={title} onDismiss={() => answerWith(null)}>
      {message ? <Typography color="quiet">{message}</Typography> : null}
      {choices.map(({ answer, label, variant }) => (
        <ChoiceButton
          key={label}
          label={label}
          variant={variant}
          onPress={() => answerWith(answer)}
        />
      ))}
      <ChoiceButton
        variant="secondary"
        label={dismissLabel ?? t(choices.length > 0 ? 'common.cancel' : 'common.ok')}
        onPress={() => answerWith(null)}
      />
    </Dialog>
  );
}
