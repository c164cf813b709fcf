import { type ChatMessage, type Ride, UNDER_WAY } from '@island-ride/core/rides';
import { makeAutoObservable } from 'mobx';
import { type Client, defineStore, type Pages, usePages, useRoom } from '../../../api';

/** A ride's messages, newest first. */
export function useChat(ride: Ride): Pages<ChatMessage> {
  const isOpen = UNDER_WAY.includes(ride.status);
  const messages = usePages('rides.messages.list', { id: ride.id });
  useRoom(isOpen ? `ride:${ride.id}` : null, ({ type }) => {
    if (type !== 'chat' && type !== 'joined') return;
    // During the first read, `refetch` only joins it, and its answer may be older than this message.
    void messages.refetch().then(() => messages.isPending && void messages.refetch());
  });
  return messages;
}

const STORAGE_KEY = 'chatRead';
/** More than the chats that one person can have open at once. */
const REMEMBERED = 5;

/** The newest message that was seen in each recent chat. */
class ReadMarks {
  private marks: Pick<ChatMessage, 'id' | 'rideId'>[] = [];

  constructor(private readonly client: Client) {
    makeAutoObservable(this);
    void client.storage.getItem(STORAGE_KEY).then((saved) => saved && this.restore(saved));
  }

  /** The messages that came after the mark. */
  unseen(messages: ChatMessage[]): ChatMessage[] {
    const seen = messages.findIndex(({ id }) => this.marks.some((mark) => mark.id === id));
    return seen < 0 ? messages : messages.slice(0, seen);
  }

  markSeen({ id, rideId }: ChatMessage): void {
    const others = this.marks.filter((mark) => mark.rideId !== rideId);
    this.marks = [{ id, rideId }, ...others].slice(0, REMEMBERED);
    void this.client.storage.setItem(STORAGE_KEY, JSON.stringify(this.marks));
  }

  private restore(saved: string): void {
    this.marks.push(...(JSON.parse(saved) as typeof this.marks));
  }
}

export const useReadMarks = defineStore((client) => new ReadMarks(client));
