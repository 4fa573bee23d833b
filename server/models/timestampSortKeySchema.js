import { idSchema } from '@rigwalk/common';
import * as z from 'zod';

// The cursor of a list that is sorted by a timestamp and an id. The timestamp becomes a Date
// because PostgreSQL rejects some valid ISO 8601 text, such as the year 0000.
export default z.tuple([z.iso.datetime().pipe(z.coerce.date()), idSchema]);
