import type { Ride } from '@island-ride/core/rides';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAccount, useClient } from '../../../api';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Button } from '../../../ui';
import { chatText } from './text';
import { useChat, useReadMarks } from './useChat';

/** Opens a ride's chat. It stands out, with a count, while there is something unread. */
export const ChatButton = observer(function ChatButton({ ride }: { ride: Ride }): ReactNode {
  const { isOnline } = useClient().connectivity;
  const navigator = useNavigator();
  const text = useText(chatText);
  const me = useAccount();
  const unseen = useReadMarks().unseen(useChat(ride).data ?? []);
  const unread = unseen.filter(({ senderId }) => senderId !== me.id).length;
  return (
    <Button
      grow
      kind={unread > 0 ? 'primary' : 'secondary'}
      icon={MessageCircle}
      label={unread > 0 ? text.unread(unread) : text.chat}
      disabled={!isOnline}
      onPress={() => navigator.navigate('Chat', { id: ride.id })}
    />
  );
});
