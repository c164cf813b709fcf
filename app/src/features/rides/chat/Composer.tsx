import { MAX_MESSAGE_CHARACTERS } from '@island-ride/core/rides';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useRef, useState } from 'react';
import { type Attempt, useClient } from '../../../api';
import { useText } from '../../../i18n';
import { ActionButton, Chip, Inline, Input, Text } from '../../../ui';
import { chatText } from './text';

const COUNT_SHOWN_FROM = 50;

interface Props {
  rideId: string;
  /** Common messages, offered while nothing is typed. */
  suggestions: string[];
  onSent: () => unknown;
}

export function Composer({ rideId, suggestions, onSent }: Props): ReactNode {
  const { api } = useClient();
  const text = useText(chatText);
  const [typed, setTyped] = useState('');
  const pressSend = useRef<() => void>(null);
  const left = MAX_MESSAGE_CHARACTERS - typed.length;

  async function send(attempt: Attempt): Promise<void> {
    await api.rides.messages.send({ id: rideId, text: typed }, attempt);
    // The next message may have been begun while this one was on its way.
    setTyped((latest) => (latest.startsWith(typed) ? latest.slice(typed.length) : latest));
    onSent();
  }

  return (
    <>
      {typed === '' && suggestions.length > 0 && (
        <Inline wrap>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => setTyped(suggestion)} />
          ))}
        </Inline>
      )}
      <Input
        label={text.message}
        placeholder={text.message}
        enterKeyHint="send"
        submitBehavior="submit"
        maxLength={MAX_MESSAGE_CHARACTERS}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => pressSend.current?.()}
      />
      {left <= COUNT_SHOWN_FROM && (
        <Text size="caption" tone="muted">
          {text.charactersLeft(left)}
        </Text>
      )}
      <ActionButton
        icon={SendHorizontal}
        label={text.send}
        blockedBy={typed.trim() === ''}
        trigger={pressSend}
        action={send}
      />
    </>
  );
}
