import type { ReactNode } from 'react';
import { MapScreen } from '../../ui';

export function HomeScreen(): ReactNode {
  return <MapScreen title="Where to?" map={{ label: 'Map', focus: [] }} />;
}
