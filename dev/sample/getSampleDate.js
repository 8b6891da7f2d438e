import { subDays } from 'date-fns/subDays';
import { toLocalDate } from '../../src/models/localDate';

/** The local date `daysAgo` days before the device's today. */
export const getSampleDate = ({ device }, daysAgo) => toLocalDate(subDays(device.getTime(), daysAgo));
