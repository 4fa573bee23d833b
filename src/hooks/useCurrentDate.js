import { formatCalendarDate } from '../utils/dateRanges';
import useDashboard from './useDashboard';

/** Returns today in the organization's time zone, or in the phone's until the dashboard loads. */
export default function useCurrentDate() {
  // Admin Home is always mounted and keeps the dashboard current.
  const dashboard = useDashboard({ refetchOnMount: false });
  return dashboard.data?.today ?? formatCalendarDate(new Date());
}
