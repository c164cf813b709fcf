import { type ComponentType, createContext, type ReactNode, use } from 'react';
import type { Feature, Slots } from './feature';

export const FeaturesContext = createContext<readonly Feature[]>([]);

interface Props<Name extends keyof Slots> {
  name: Name;
  with: Slots[Name];
  /** Shown when no feature fills the slot. */
  children?: ReactNode;
}

/** Shows what other features put here. This is how a screen holds something that lies above it. */
export function Slot<Name extends keyof Slots>({
  name,
  with: props,
  children,
}: Props<Name>): ReactNode {
  const fills = use(FeaturesContext).flatMap(
    (feature) => (feature.fills?.[name] as ComponentType | undefined) ?? [],
  );
  return fills.length > 0 ? fills.map((Fill, index) => <Fill key={index} {...props} />) : children;
}
