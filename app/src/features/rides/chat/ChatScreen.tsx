import { type ChatMessage, type Ride, UNDER_WAY } from '@island-ride/core/rides';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useEffect } from 'react';
import { FlatList } from 'react-native';
import { useAccount } from '../../../api';
import { useText } from '../../../i18n';
import { type ScreenProps, Slot } from '../../../navigation';
import { Banner, EmptyState, Loaded, Screen, useAnnouncement } from '../../../ui';
import { partyTo, useRide } from '../ride/useRide';
import { Bubble } from './Bubble';
import { Composer } from './Composer';
import { chatText } from './text';
import { useChat, useReadMarks } from './useChat';

function Conversation({ ride }: { ride: Ride }): ReactNode {
  const me = useAccount();
  const text = useText(chatText);
  const chat = useChat(ride);
  const marks = useReadMarks();
  const party = partyTo(ride, me);
  const isOpen = UNDER_WAY.includes(ride.status);
  const hasWritten = chat.data?.some(({ senderId }) => senderId === me.id);

  const newest = chat.data?.[0];
  useEffect(() => newest && marks.markSeen(newest), [marks, newest]);
  useAnnouncement(newest?.senderId === me.id ? undefined : newest?.text);

  const nameOf = (side: 'rider' | 'driver'): string => ride[side]?.fullName ?? text.side[side];
  const near = party === 'driver' ? 'driver' : 'rider';
  const far = party === 'driver' ? 'rider' : 'driver';

  function bubble(message: ChatMessage): ReactNode {
    const side = message.senderId === ride.driverId ? 'driver' : 'rider';
    const sender = side === party ? text.you : nameOf(side);
    return <Bubble message={message} sender={sender} isNear={side === near} />;
  }

  return (
    <Screen
      title={party === 'operator' ? text.chat : nameOf(far)}
      scroll={false}
      actions={party !== 'operator' && <Slot name="chatActions" with={{ ride }} />}
      footer={
        isOpen &&
        party !== 'operator' && (
          <Composer
            rideId={ride.id}
            suggestions={hasWritten ? [] : text.suggestions[party]}
            onSent={chat.refetch}
          />
        )
      }
    >
      {!isOpen && (
        <Banner tone="muted" icon={Lock} message={ride.endedAt ? text.closed : text.notOpenYet} />
      )}
      <Loaded read={chat}>
        {(messages) =>
          messages.length === 0 ? (
            <EmptyState
              icon={MessageCircle}
              title={ride.endedAt ? text.noneSent : text.none}
              hint={isOpen && party !== 'operator' ? text.noneHint : undefined}
            />
          ) : (
            <FlatList
              inverted
              tabIndex={0}
              aria-live="polite"
              data={messages}
              renderItem={({ item }) => <>{bubble(item)}</>}
              onEndReached={() => chat.hasNextPage && !chat.isFetching && void chat.fetchNextPage()}
              keyboardShouldPersistTaps="handled"
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const text = useText(chatText);
  const read = useRide(route.params.id);
  if (read.data) return <Conversation key={read.data.id} ride={read.data} />;
  return (
    <Screen title={text.chat}>
      <Loaded read={read} />
    </Screen>
  );
}
