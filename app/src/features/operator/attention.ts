import { makeAutoObservable, observableShallow, reaction } from 'mobx';
import { useCallback, useEffect, useId, useSyncExternalStore } from 'react';
import { defineStore } from '../../api';
import type { Ports } from '../../ports';
import { type Glyph, toast } from '../../ui';

const URGENCIES = ['emergency', 'now', 'soon'] as const;

export interface AttentionItem {
  /** The same for as long as the matter is open. */
  key: string;
  urgency: (typeof URGENCIES)[number];
  icon: Glyph;
  title: string;
  detail?: string;
  /** For one row that stands for several things. */
  count?: number;
  /** Opens the screen on which it is dealt with. */
  onPress: () => void;
}

export interface Read<Answer> {
  /** Undefined until the server has answered. */
  data: Answer | undefined;
  error: Error | null;
  refetch: () => unknown;
}

type Report = Read<AttentionItem[]>;

function sizeOf(items: AttentionItem[]): number {
  return items.reduce((total, { count = 1 }) => total + count, 0);
}

/** The first thing that is new, unless as many have only come out from behind a counted row. */
function findArrival(before: AttentionItem[], now: AttentionItem[]): AttentionItem | undefined {
  const excess = (item: AttentionItem, others: AttentionItem[]): number =>
    Math.max(0, sizeOf([item]) - sizeOf(others.filter(({ key }) => key === item.key)));
  const grown = now.map((item) => ({ ...item, count: excess(item, before) }));
  const shrunk = before.map((item) => ({ ...item, count: item.count ? excess(item, now) : 0 }));
  return sizeOf(grown) > sizeOf(shrunk) ? grown.find(({ count }) => count > 0) : undefined;
}

/** What every feature says that the office should look at. */
class Attention {
  private readonly reports = new Map<string, Report>();

  constructor(private readonly alarm: Ports['alarm']) {
    makeAutoObservable<this, 'alarm' | 'reports'>(this, {
      alarm: false,
      reports: observableShallow,
    });
  }

  /** The most urgent first. */
  get items(): AttentionItem[] {
    const all = [...this.reports].flatMap(([source, { data = [] }]) =>
      data.map((item) => ({ ...item, key: `${source} ${item.key}` })),
    );
    return URGENCIES.flatMap((urgency) => all.filter((item) => item.urgency === urgency));
  }

  get count(): number {
    return sizeOf(this.items);
  }

  /** Until there is none, nobody can say that all is well. */
  get unanswered(): Report | undefined {
    return [...this.reports.values()].find((report) => !report.data);
  }

  get isAllClear(): boolean {
    return this.reports.size > 0 && !this.unanswered && this.count === 0;
  }

  take(source: string, report: Report): void {
    const before = this.reports.get(source)?.data;
    this.reports.set(source, report);
    const arrival = before && findArrival(before, report.data ?? []);
    if (!arrival) return;
    this.alarm.chime();
    toast.info(arrival.title, { id: 'attention' });
  }

  drop(source: string): void {
    this.reports.delete(source);
  }
}

export const useAttentionStore = defineStore(({ ports }) => new Attention(ports.alarm));

/** Puts what a read finds on the console's home. For a component that fills `consoleAttention`. */
export function useAttention<Answer>(
  { data, error, refetch }: Read<Answer>,
  toItems: (answer: Answer) => AttentionItem[],
): void {
  const attention = useAttentionStore();
  const source = useId();
  useEffect(() => {
    attention.take(source, {
      data: data === undefined ? undefined : toItems(data),
      error,
      refetch,
    });
  });
  useEffect(() => () => attention.drop(source), [attention, source]);
}

export function useAttentionCount(): number {
  const attention = useAttentionStore();
  const subscribe = useCallback(
    (onChange: () => void) => reaction(() => attention.count, onChange),
    [attention],
  );
  return useSyncExternalStore(subscribe, () => attention.count);
}
