import type { Ride, RideDriver } from '@island-ride/core/rides';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { useText } from '../../../i18n';
import { useNavigator } from '../../../navigation';
import { Card, Dialog, Row } from '../../../ui';
import { RatingForm } from '../rating/RatingForm';
import { Stars } from '../rating/Stars';
import { ratingText } from '../rating/text';
import { DriverRow } from '../ride/Driver';
import { receiptText } from './text';

export function ReadChatRow({ rideId }: { rideId: string }): ReactNode {
  const navigator = useNavigator();
  const text = useText(receiptText);
  return (
    <Row
      icon={MessageCircle}
      tone="muted"
      title={text.readChat}
      onPress={() => navigator.navigate('Chat', { id: rideId })}
    />
  );
}

/** Who drove, the stars they were given or the way to give them, and what was said. */
export function PastDriver({ ride, driver }: { ride: Ride; driver: RideDriver }): ReactNode {
  const text = useText(receiptText);
  const { yourRating, howWasIt } = useText(ratingText);
  const [isRating, setRating] = useState(false);
  const canRate = ride.status === 'completed' && ride.myStars === null;
  return (
    <Card padding="rows">
      <DriverRow driver={driver} />
      {canRate && <Row icon={Star} title={text.rate} onPress={() => setRating(true)} />}
      {ride.myStars !== null && (
        <Row
          icon={Star}
          tone="muted"
          title={yourRating}
          trailing={<Stars count={ride.myStars} />}
        />
      )}
      <ReadChatRow rideId={ride.id} />
      {canRate && isRating && (
        <Dialog title={howWasIt} onClose={() => setRating(false)}>
          <RatingForm rideId={ride.id} />
        </Dialog>
      )}
    </Card>
  );
}
