import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { subMinutes } from 'date-fns/subMinutes';
import getFleetRefreshOptions from './getFleetRefreshOptions';

test.each([
  { vehicleCount: 200, ageMinutes: 1, isStale: true },
  { vehicleCount: 1000, ageMinutes: 14, isStale: false },
  { vehicleCount: 1000, ageMinutes: 16, isStale: true },
  { vehicleCount: 5000, ageMinutes: 74, isStale: false },
  { vehicleCount: 5000, ageMinutes: 76, isStale: true },
  { vehicleCount: 5000, ageMinutes: -60, isStale: true },
])(
  'at launch, isStale is $isStale for $vehicleCount vehicles stored $ageMinutes minutes ago',
  ({ vehicleCount, ageMinutes, isStale }) => {
    const refreshOptions = getFleetRefreshOptions({
      vehicles: Array(vehicleCount),
      updated_at: subMinutes(new Date(), ageMinutes).toISOString(),
    });

    const query = new QueryObserver(new QueryClient(), { queryKey: ['fleet'], ...refreshOptions });

    expect(query.getCurrentResult().isStale).toBe(isStale);
  },
);
