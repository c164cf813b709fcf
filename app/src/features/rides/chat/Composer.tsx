import { MAX_MESSAGE_CHARACTERS } from '@island-ride/core/rides';
import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { type Attempt, defineStore, useClient } from '../../../api';
import { useText } from '../../../i18n';
import { ActionButton, Chip, Inline, Input, Text } from '../../../ui';
import { chatText } from './text';

const COUNT_SHOWN_FROM = 50;

/** Enter leaves the cursor in the box. Browsers know that only by its older name. */
const KEEP_FOCUS = { submitBehavior: 'submit', blurOnSubmit: false } as const;

/** What is typed in each ride's chat, which a glance back at the map must not lose. */
const useUnsent = defineStore(() => observable.map<string, string>());

interface Props {
  rideId: string;
  /** Common messages, offered while nothing is typed. */
  suggestions: string[];
  onSent: () => unknown;
}

export const Composer = observer(function Composer({
  rideId,
  suggestions,
  onSent,
}: Props): ReactNode {
  const { api } = useClient();
  const text = useText(chatText);
  const unsent = useUnsent();
  const pressSend = useRef<() => void>(null);
  const typed = unsent.get(rideId) ?? '';
  const left = MAX_MESSAGE_CHARACTERS - typed.length;

  function type(message: string): void {
    runInAction(() => unsent.set(rideId, message));
  }

  async function send(attempt: Attempt): Promise<void> {
    await api.rides.messages.send({ id: rideId, text: typed }, attempt);
    // The next message may have been begun while this one was on its way.
    type(unsent.get(rideId)?.replace(typed, '') ?? '');
    onSent();
  }

  return (
    <>
      {typed === '' && suggestions.length > 0 && (
        <Inline wrap>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => type(suggestion)} />
          ))}
        </Inline>
      )}
      <Inline wrap align="flex-end">
        <Input
          {...KEEP_FOCUS}
          label={text.message}
          placeholder={text.message}
          enterKeyHint="send"
          maxLength={MAX_MESSAGE_CHARACTERS}
          value={typed}
          onChangeText={type}
          onSubmitEditing={() => pressSend.current?.()}
          style={styles.input}
        />
        <ActionButton
          grow
          label={text.send}
          blockedBy={typed.trim() === ''}
          trigger={pressSend}
          action={send}
        />
      </Inline>
      {left <= COUNT_SHOWN_FROM && (
        <Text size="caption" tone="muted">
          {text.charactersLeft(left)}
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // Takes all the spare width, until an error makes the button wrap onto a line of its own.
  input: { flexGrow: 100, flexBasis: 180 },
});
