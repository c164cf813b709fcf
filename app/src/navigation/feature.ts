import type { User } from '@island-ride/core/accounts';
import type { Translated } from '@island-ride/core/language';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { type ComponentType, createElement, lazy } from 'react';
import type { Glyph } from '../ui';

export type TabName = 'Drive' | 'Home' | 'Tours' | 'Store' | 'Bookings' | 'Console';

/** Each feature adds its screens to this, so that any screen can link to any other by name. */
export interface Screens {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
}

/** Places in one feature's screen that features above it may fill, each with what it is given. */
export interface Slots {}

export type ScreenParams = { [Name in keyof Screens]: Screens[Name] };

export interface ScreenProps<Name extends keyof Screens> {
  route: { params: Screens[Name] };
}

/** `visitor` lets in anyone who is signed in or has chosen to look around first. */
export type Audience = 'public' | 'visitor' | 'account' | 'operator';

interface Page<Props> {
  component: ComponentType<Props>;
  /** Under `/app` in a browser, and after the scheme in a deep link. Params must be strings. */
  path: string;
  audience: Audience;
  /** The tab that Back leads to when a link opened it. An operator's page has the console. */
  over?: TabName;
}

export interface Tab extends Page<object> {
  name: TabName;
  icon: Glyph;
  label: Translated<string>;
  useIsShown?: (user: User | null) => boolean;
  useBadge?: () => number;
}

/** What a feature adds to the app. */
export interface Feature {
  screens?: { [Name in keyof Screens]?: Page<ScreenProps<Name>> };
  tab?: Tab;
  fills?: { [Name in keyof Slots]?: ComponentType<Slots[Name]> };
  /** Mounted while someone is signed in, whichever screen is in front. */
  Watcher?: ComponentType;
}

const renewals = new Set<() => void>();

/** React remembers a failed load for good. Once that has been shown, the next visit tries afresh. */
export function forgetFailedLoads(): void {
  for (const renew of renewals) renew();
  renewals.clear();
}

/** A screen whose code a browser fetches when it is first opened. */
export function lazyScreen<Name extends string, Module extends Record<Name, ComponentType<never>>>(
  load: () => Promise<Module>,
  name: Name,
): Module[Name] {
  let Loaded = lazy(fetchScreen);
  async function fetchScreen(): Promise<{ default: ComponentType }> {
    try {
      return { default: (await load())[name] as ComponentType };
    } catch (error) {
      renewals.add(() => (Loaded = lazy(fetchScreen)));
      throw error;
    }
  }
  return ((props: object) => createElement(Loaded, props)) as never;
}

/** Declares the operators' screens of a module that loads on demand. */
export function consolePages<Module extends Record<keyof Module, ComponentType<never>>>(
  load: () => Promise<Module>,
): <Name extends keyof Module & string>(
  name: Name,
  path: string,
) => { component: Module[Name]; path: string; audience: 'operator' } {
  return (name, path) => ({
    component: lazyScreen(load, name),
    path: `console/${path}`,
    audience: 'operator',
  });
}
