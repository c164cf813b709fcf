import { type ComponentType, createContext, type ReactNode, use } from 'react';
import type { Feature, Slots } from './feature';

export const FeaturesContext = createContext<readonly Feature[]>([]);

/** Shows what other features put here. This is how a screen holds something that lies above it. */
export function Slot<Name extends keyof Slots>({
  name,
  with: props,
}: {
  name: Name;
  with: Slots[Name];
}): ReactNode {
  return use(FeaturesContext).map(({ fills }, index) => {
    const Fill = fills?.[name] as ComponentType | undefined;
    return Fill && <Fill key={index} {...props} />;
  });
}
