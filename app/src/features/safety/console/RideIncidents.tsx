import type { Ride } from '@island-ride/core/rides';
import type { ReactNode } from 'react';
import { useRead } from '../../../api';
import { EmergencyCard, ReportCard } from './cards';

export function RideIncidents({ ride: { id: rideId } }: { ride: Ride }): ReactNode {
  const emergencies = useRead('safety.emergencies.list', { rideId }).data?.items;
  const reports = useRead('safety.reports.list', { rideId }).data?.items;
  return (
    <>
      {emergencies?.map((each) => (
        <EmergencyCard key={each.id} incident={each} />
      ))}
      {reports?.map((each) => (
        <ReportCard key={each.id} incident={each} />
      ))}
    </>
  );
}
